import type { Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useRideAction } from '../../hooks/useRideAction';
import { hasCode } from '../../services/api/client';
import { Confirm } from '../common/Confirm';
import { OfflineReason } from '../common/OfflineBanner';
import { questionFor, type ConfirmedIntent } from './intents';

interface Props {
  ride: Ride;
  intent: ConfirmedIntent;
  disabled?: boolean;
  children?: ReactNode;
  onClose(): void;
}

export function ConfirmAction({ ride, intent, disabled, children, onClose }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { done, ...question } = questionFor(intent, ride, useNow());
  const { submit, isBusy, error } = useRideAction(ride, onClose);
  return (
    <Confirm
      {...question}
      busy={isBusy}
      disabled={disabled || !isOnline}
      error={hasCode(error, 'ride_changed') ? null : error}
      onYes={() => submit({ action: intent, done })}
      onClose={onClose}
    >
      {children}
      <OfflineReason deed="do this" />
    </Confirm>
  );
}
