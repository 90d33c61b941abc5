import { yupResolver } from '@hookform/resolvers/yup';
import {
  CODE_INVALID,
  codeVerifySchema,
  invalidFields,
  LIMITS,
  readCode,
  spanInWords,
  TIMING,
} from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { Hint } from '../components/common/Field';
import { FormBar, FormBody } from '../components/common/Form';
import { InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useDevice } from '../context/DeviceContext';
import { useEntrance } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { fontFamily } from '../design-system/tokens';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useNow } from '../hooks/useNow';
import { useSubmission } from '../hooks/useSubmission';
import type { ScreenProps, StackRoutes } from '../navigation/routes';
import { ApiError, hasCode } from '../services/api/client';
import { serverNow } from '../services/clock';
import { requesterOf } from '../services/personalStorage';

const RESEND_AFTER_SECONDS = 30;

const WRONG_CODE = new ApiError(invalidFields({ code: CODE_INVALID.message }));

function ResendButton({ email, wasJustSent }: StackRoutes['Code']): ReactNode {
  const device = useDevice();
  const { auth } = useEntrance();
  const toast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(wasJustSent ? now : 0);
  const wait = Math.min(
    RESEND_AFTER_SECONDS,
    RESEND_AFTER_SECONDS - Math.round((now - sentAt) / 1000),
  );

  const { submit, isBusy, error } = useSubmission(async () => {
    await auth.requestCode({ email, requester: await requesterOf(device) });
    setSentAt(serverNow());
    toast('A new code is on its way');
  });

  return (
    <>
      <Failure error={error} />
      <Button
        kind="quiet"
        label={wait > 0 ? `Resend code in ${wait} s` : 'Resend code'}
        disabled={wait > 0}
        busy={isBusy}
        onPress={submit}
      />
    </>
  );
}

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const device = useDevice();
  const { auth, enter } = useEntrance();
  const [wasRefused, setWasRefused] = useState(false);
  const form = useForm({
    resolver: yupResolver(codeVerifySchema),
    defaultValues: { email, code: '' },
  });

  const { submit, isBusy } = useFormSubmission(form, async ({ code }) => {
    const signIn = await auth
      .verifyCode({ email, code, requester: await requesterOf(device) })
      .catch((error: unknown) => {
        if (!hasCode(error, 'code_invalid')) throw error;
        setWasRefused(true);
        throw WRONG_CODE;
      });
    await enter(signIn);
  });

  function type(typed: string): void {
    const isNewCode =
      readCode(typed) !== null && readCode(typed) !== readCode(form.getValues('code'));
    form.setValue('code', typed);
    form.clearErrors();
    if (isNewCode) submit();
  }

  return (
    <InnerScreen title="Sign in">
      <FormProvider {...form}>
        <FormBody>
          <Text role="heading" variant="title">
            Check your email
          </Text>
          <Text color="textSoft">
            Enter the code that we sent to {email}. It works for {spanInWords(TIMING.codeLifetime)}.
          </Text>
          <FormTextField
            name="code"
            label="Code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            contentStyle={styles.digits}
            onChangeText={type}
            onSubmitEditing={() => submit()}
          />
          {wasRefused && (
            <Hint>{`A code works only on the phone that asked for it, and stops after ${LIMITS.codeAttempts} wrong tries. To get a new one, tap Resend code.`}</Hint>
          )}
          <ResendButton {...route.params} />
          <Button kind="quiet" label="Change email" onPress={navigation.goBack} />
        </FormBody>
        <FormBar>
          <Button label="Sign in" busy={isBusy} onPress={submit} />
        </FormBar>
      </FormProvider>
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fontFamily.semibold, fontSize: 22, letterSpacing: 6 },
});
