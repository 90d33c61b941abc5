import { confirmsDeletion, DELETION_WORD } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { OfflineReason } from '../components/common/OfflineBanner';
import { InfoRow, RowCard } from '../components/common/Rows';
import { ActionBar, Body, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { TextField } from '../components/common/TextField';
import { useSession } from '../context/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSubmission } from '../hooks/useSubmission';

export function DeleteAccountScreen(): ReactNode {
  const isOnline = useIsOnline();
  const [typed, setTyped] = useState('');
  const deletion = useSubmission(useSession().deleteAccount);

  return (
    <InnerScreen title="Delete account">
      <Body>
        <Text role="heading" variant="title">
          This cannot be undone
        </Text>
        <RowCard>
          <InfoRow
            icon="car-off"
            tone="textSoft"
            title="Your upcoming rides end"
            detail="Rides that you created are cancelled, and you give up your place on any others."
          />
          <InfoRow
            icon="account-off-outline"
            tone="textSoft"
            title="Your data is erased"
            detail="Your profile, History, notes and passkeys go, here and on our server."
          />
        </RowCard>
        <TextField
          label={`Type ${DELETION_WORD} to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Body>
      <ActionBar>
        <Failure error={deletion.error} />
        <OfflineReason deed="delete your account" />
        <Button
          label="Delete my account and data"
          kind="danger"
          busy={deletion.isBusy}
          disabled={!isOnline || !confirmsDeletion(typed)}
          onPress={deletion.submit}
        />
      </ActionBar>
    </InnerScreen>
  );
}
