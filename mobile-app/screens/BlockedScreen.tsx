import { isolated, type Person } from '@seatfolk/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/Callout';
import { Loaded } from '../components/common/Loaded';
import { InfoRow, RowCard } from '../components/common/Rows';
import { Body, InnerScreen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useSubmission } from '../hooks/useSubmission';
import { keys } from '../services/cache/keys';
import { refetch } from '../services/cache/refetching';

function BlockedRow({ userId, name }: Person): ReactNode {
  const { api, queryClient } = useSession();
  const toast = useToast();
  const unblocking = useSubmission(async () => {
    await api.people.unblock(userId).finally(() => refetch(queryClient, keys.blocked));
    refetch(queryClient, keys.rides);
    toast(`${isolated(name)} is no longer blocked`);
  });
  return (
    <>
      <InfoRow icon="cancel" tone="textSoft" title={name}>
        <Button kind="quiet" label="Unblock" busy={unblocking.isBusy} onPress={unblocking.submit} />
      </InfoRow>
      <Failure error={unblocking.error} />
    </>
  );
}

export function BlockedScreen(): ReactNode {
  const { api } = useSession();
  const query = useQuery({ queryKey: keys.blocked, queryFn: api.people.blocked });
  return (
    <InnerScreen title="Blocked people">
      <Body>
        <Loaded query={query}>
          {(people) =>
            people.length === 0 ? (
              <StateMessage
                icon="cancel"
                title="Nobody is blocked"
                message="To block someone, tap their name on a ride."
              />
            ) : (
              <RowCard>
                {people.map((person) => (
                  <BlockedRow key={person.userId} {...person} />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      </Body>
    </InnerScreen>
  );
}
