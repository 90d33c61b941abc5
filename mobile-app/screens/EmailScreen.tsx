import { yupResolver } from '@hookform/resolvers/yup';
import { codeRequestSchema } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { FormBar, FormBody } from '../components/common/Form';
import { InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useDevice } from '../context/DeviceContext';
import { useEntrance } from '../context/SessionContext';
import { useFormSubmission } from '../hooks/useFormSubmission';
import type { ScreenProps } from '../navigation/routes';
import { requesterOf } from '../services/personalStorage';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactNode {
  const { auth } = useEntrance();
  const form = useForm({ resolver: yupResolver(codeRequestSchema), defaultValues: { email: '' } });
  const device = useDevice();
  const { submit, isBusy } = useFormSubmission(form, async ({ email }, wantsCode: boolean) => {
    if (wantsCode) await auth.requestCode({ email, requester: await requesterOf(device) });
    navigation.navigate('Code', { email, wasJustSent: wantsCode });
  });

  return (
    <InnerScreen title="Sign in">
      <FormProvider {...form}>
        <FormBody>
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
            onSubmitEditing={() => submit(true)}
          />
          <Button kind="quiet" label="I already have a code" onPress={() => submit(false)} />
        </FormBody>
        <FormBar>
          <Button label="Send code" busy={isBusy} onPress={() => submit(true)} />
        </FormBar>
      </FormProvider>
    </InnerScreen>
  );
}
