import { yupResolver } from '@hookform/resolvers/yup';
import { codeVerifySchema } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { ActionBar, Body, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useEntrance } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { fontFamily } from '../design-system/tokens';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';
import { hasCode, messageOf } from '../services/api/client';
import { showRefusal } from '../utils/formErrors';

const RESEND_AFTER_SECONDS = 30;

function ResendButton({
  email,
  onFailed,
}: {
  email: string;
  onFailed(error: unknown): void;
}): ReactNode {
  const { auth } = useEntrance();
  const toast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [isSending, setIsSending] = useState(false);
  const wait = RESEND_AFTER_SECONDS - Math.round((now - sentAt) / 1000);

  function resend(): void {
    setIsSending(true);
    void auth
      .requestCode(email)
      .then(() => {
        setSentAt(now);
        toast('A new code is on its way');
      }, onFailed)
      .finally(() => setIsSending(false));
  }

  return (
    <Button
      kind="quiet"
      label={wait > 0 ? `Resend code in ${wait} s` : 'Resend code'}
      disabled={wait > 0}
      busy={isSending}
      onPress={resend}
    />
  );
}

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const { auth, enter } = useEntrance();
  const form = useForm({
    resolver: yupResolver(codeVerifySchema),
    defaultValues: { email, code: '' },
  });

  function showFailure(error: unknown): void {
    if (hasCode(error, 'code_invalid')) form.setError('code', { message: messageOf(error) });
    else showRefusal(form, error);
  }
  const verify = form.handleSubmit(({ code }) =>
    auth.verifyCode(email, code).then(enter).catch(showFailure),
  );

  return (
    <InnerScreen title="Sign in">
      <FormProvider {...form}>
        <Body>
          <Text role="heading" variant="title">
            Check your email
          </Text>
          <Text color="textSoft">
            Enter the code that we sent to {email}. It works for 10 minutes.
          </Text>
          <FormTextField
            name="code"
            label="Code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            contentStyle={styles.digits}
            onSubmitEditing={() => verify()}
          />
          <Failure error={form.formState.errors.root?.message} />
          <ResendButton email={email} onFailed={showFailure} />
          <Button kind="quiet" label="Change email" onPress={navigation.goBack} />
        </Body>
        <ActionBar>
          <Button label="Sign in" busy={form.formState.isSubmitting} onPress={verify} />
        </ActionBar>
      </FormProvider>
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fontFamily.semibold, fontSize: 22, letterSpacing: 6 },
});
