import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { Confirm } from '../components/common/Confirm';
import { IconButton } from '../components/common/IconButton';
import { Loaded } from '../components/common/Loaded';
import { InfoRow, RowCard } from '../components/common/Rows';
import { ActionBar, Body, InnerScreen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { PASSKEY_PITCH } from '../components/profile/PasskeyOffer';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useAddPasskey } from '../hooks/useAddPasskey';
import { useNow } from '../hooks/useNow';
import { useSubmission } from '../hooks/useSubmission';
import { keys } from '../services/cache/keys';
import { refetch } from '../services/cache/refetching';
import { tripTimeOf } from '../utils/tripTime';

function ConfirmRemoval({ passkeyId, onClose }: { passkeyId: string; onClose(): void }): ReactNode {
  const { api, queryClient } = useSession();
  const toast = useToast();
  const removal = useSubmission(async () => {
    await api.account.removePasskey(passkeyId).finally(() => refetch(queryClient, keys.passkeys));
    toast('Passkey removed');
    onClose();
  });
  return (
    <Confirm
      title="Remove this passkey?"
      message="It will no longer sign you in. An email code still will."
      yes="Remove"
      no="Keep"
      kind="danger"
      busy={removal.isBusy}
      error={removal.error}
      onYes={removal.submit}
      onClose={onClose}
    />
  );
}

export function PasskeysScreen(): ReactNode {
  const isSupported = useDevice().passkeys !== null;
  const { api } = useSession();
  const query = useQuery({ queryKey: keys.passkeys, queryFn: api.account.passkeys });
  const now = useNow();
  const adding = useAddPasskey();
  const [removingId, setRemovingId] = useState<string | null>(null);

  return (
    <InnerScreen title="Passkeys">
      <Loaded query={query}>
        {({ passkeys }) => (
          <>
            <Body>
              {passkeys.length === 0 ? (
                <StateMessage
                  icon="fingerprint"
                  title="No passkeys"
                  message={
                    isSupported
                      ? PASSKEY_PITCH
                      : 'This device does not support passkeys, so it signs in by email.'
                  }
                />
              ) : (
                <RowCard>
                  {passkeys.map(({ id, createdAt }, position) => (
                    <InfoRow
                      key={id}
                      icon="key-variant"
                      tone="green"
                      title={`Passkey ${position + 1}`}
                      detail={`Added: ${tripTimeOf(createdAt, null, now, false).day}`}
                    >
                      <IconButton
                        icon="trash-can-outline"
                        color="textMuted"
                        label={`Remove passkey ${position + 1}`}
                        onPress={() => setRemovingId(id)}
                      />
                    </InfoRow>
                  ))}
                </RowCard>
              )}
            </Body>
            {isSupported && (
              <ActionBar>
                <Failure error={adding.error} />
                <Button label="Add a passkey" busy={adding.isBusy} onPress={adding.submit} />
              </ActionBar>
            )}
          </>
        )}
      </Loaded>
      {removingId !== null && (
        <ConfirmRemoval passkeyId={removingId} onClose={() => setRemovingId(null)} />
      )}
    </InnerScreen>
  );
}
