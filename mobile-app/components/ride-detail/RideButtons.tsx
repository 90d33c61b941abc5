import {
  commitmentsIn,
  freeSeats,
  hasEnded,
  holdsSeat,
  isWaiting,
  pickupOpensAt,
  whyNot,
  whyTooBusy,
  type ActionName,
  type Ride,
} from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useOwnRides } from '../../hooks/useRides';
import { useTripTime } from '../../hooks/useTripTime';
import { Button, type ButtonProps } from '../common/Button';
import { OfflineReason } from '../common/OfflineBanner';
import { ActionBar } from '../common/Screen';
import { Text } from '../common/Text';
import type { Intent } from './intents';
import { useSharing } from './useSharing';

type BarAction = Exclude<ActionName, 'edit' | 'remove' | 'confirm' | 'party'>;

interface Props {
  ride: Ride;
  /** The party that the person is finding seats for. */
  seats?: number;
  onChoose(intent: Intent): void;
}

/** The actions that core's rules allow this person now, ending with the most useful one. */
export function RideButtons({ ride, seats, onChoose }: Props): ReactNode {
  const { profile } = useActor();
  const now = useNow();
  const isOnline = useIsOnline();
  const { hasSeatsToOffer, invite, sendDetails } = useSharing(ride);
  const tooBusy = whyTooBusy(commitmentsIn(useOwnRides()));
  const pickupOpens = useTripTime(pickupOpensAt(ride), ride.timeZone);
  if (hasEnded(ride.status)) return null;

  const may = (action: ActionName): boolean => whyNot(action, ride, profile, now) === null;
  const asking = (
    type: BarAction,
    label: string,
    kind?: ButtonProps['kind'],
    isOff?: boolean,
  ): ButtonProps | false =>
    may(type) && {
      label,
      kind,
      disabled: isOff || !isOnline,
      onPress: () => onChoose(type === 'join' ? { type, seats } : { type }),
    };
  const isFull = freeSeats(ride) === 0;
  const sharing: ButtonProps =
    ride.viewer === 'creator' && hasSeatsToOffer
      ? { label: 'Invite people', onPress: invite }
      : { label: 'Send trip details', kind: 'secondary', onPress: sendDetails };

  const buttons = [
    asking('cancel', 'Cancel ride', 'danger'),
    asking('leave', 'Leave', 'danger'),
    asking('withdraw', 'Withdraw', 'danger'),
    holdsSeat(ride.viewer) && sharing,
    asking(
      'join',
      isFull ? 'Ride is full' : 'Join ride',
      may('accept') ? 'secondary' : 'primary',
      isFull,
    ),
    asking('accept', 'Accept as driver', 'primary', tooBusy !== null),
    asking('pickup', 'Mark picked up'),
    asking('complete', 'Complete'),
  ].filter((button) => button !== false);

  const isTooEarly = ride.viewer === 'driver' && isWaiting(ride.status) && !may('pickup');
  const reason =
    (buttons.length === 0 && whyNot('join', ride, profile, now)?.message) ||
    (may('accept') && tooBusy?.message) ||
    (isTooEarly && `Pickup opens: ${pickupOpens.day}, ${pickupOpens.time}`);

  return (
    <ActionBar>
      {reason && (
        <Text centred color="textSoft">
          {reason}
        </Text>
      )}
      {buttons.length > 0 && <OfflineReason deed="join, leave or change a ride" />}
      <View style={styles.row}>
        {buttons.map((button) => (
          <Button key={button.label} {...button} style={styles.button} />
        ))}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: '46%' },
});
