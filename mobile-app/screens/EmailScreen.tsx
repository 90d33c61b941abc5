import { yupResolver } from '@hookform/resolvers/yup';
import { codeRequestSchema } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { ActionBar, Body, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useEntrance } from '../context/SessionContext';
import type { ScreenProps } from '../navigation/routes';
import { showRefusal } from '../utils/formErrors';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactNode {
  const { auth } = useEntrance();
  const form = useForm({ resolver: yupResolver(codeRequestSchema), defaultValues: { email: '' } });
  const send = form.handleSubmit(({ email }) =>
    auth.requestCode(email).then(
      () => navigation.navigate('Code', { email }),
      (error: unknown) => showRefusal(form, error),
    ),
  );

  return (
    <InnerScreen title="Sign in">
      <FormProvider {...form}>
        <Body>
          <Text role="heading" variant="title">
            What’s your email?
          </Text>
          <Text color="textSoft">
            We’ll send you a six-digit code. If you are new here, it also creates your account.
          </Text>
          <FormTextField
            name="email"
            label="Email"
            autoFocus
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => send()}
          />
          <Failure error={form.formState.errors.root?.message} />
        </Body>
        <ActionBar>
          <Button label="Send code" busy={form.formState.isSubmitting} onPress={send} />
        </ActionBar>
      </FormProvider>
    </InnerScreen>
  );
}
