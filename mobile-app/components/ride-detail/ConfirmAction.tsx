import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRideAction } from '../../hooks/useRideAction';
import { Confirm } from '../common/Confirm';
import { OfflineReason } from '../common/OfflineBanner';
import { questionFor, type ConfirmedIntent } from './intents';

interface Props {
  rideId: string;
  intent: ConfirmedIntent;
  onClose(): void;
}

export function ConfirmAction({ rideId, intent, onClose }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { done, ...question } = questionFor(intent);
  const action = useRideAction(rideId, { done, onDone: onClose });
  return (
    <Confirm
      {...question}
      busy={action.isPending}
      disabled={!isOnline}
      error={action.error}
      onYes={() => action.mutate(intent)}
      onClose={onClose}
    >
      <OfflineReason deed="do this" />
    </Confirm>
  );
}
