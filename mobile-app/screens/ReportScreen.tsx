import { yupResolver } from '@hookform/resolvers/yup';
import { isolated, reportSchema } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { FormBar, FormBody } from '../components/common/Form';
import { InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { closeFinished, useStack, type ScreenProps } from '../navigation/routes';

const resolver = yupResolver(reportSchema);

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { rideId, userId, name } = route.params;
  const navigation = useStack();
  const { api } = useSession();
  const toast = useToast();
  const form = useForm({ resolver, defaultValues: { rideId, userId, text: '' } });
  const { submit, isBusy } = useFormSubmission(form, async (report) => {
    await api.people.report(report);
    toast('Report sent');
    closeFinished(navigation);
  });

  return (
    <InnerScreen title="Report">
      <FormProvider {...form}>
        <FormBody>
          <Text color="textSoft">
            {`Your report about ${isolated(name)} goes to the people who run Seatfolk, with the ride and your email address. Nobody else is told. If you are in danger, call the emergency services first.`}
          </Text>
          <FormTextField name="text" label="What happened?" multiline />
        </FormBody>
        <FormBar>
          <Button label="Send report" busy={isBusy} onPress={submit} />
        </FormBar>
        <DiscardGuard />
      </FormProvider>
    </InnerScreen>
  );
}
