import {
  freeSeats,
  hasEnded,
  isWaiting,
  pickupOpensAt,
  whyNot,
  type ActionName,
  type Ride,
} from '@seatfolk/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useActor } from '../../context/SessionContext';
import { space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatClock, formatWeekday } from '../../utils/format';
import { Button, type ButtonProps } from '../common/Button';
import { OfflineReason } from '../common/OfflineBanner';
import { ActionBar } from '../common/Screen';
import { Text } from '../common/Text';
import type { Intent } from './intents';

type Choice = Pick<ButtonProps, 'label' | 'kind' | 'disabled'> & {
  type: Exclude<ActionName, 'edit' | 'remove'>;
};

const CHOICES: Choice[] = [
  { type: 'cancel', label: 'Cancel ride', kind: 'danger' },
  { type: 'leave', label: 'Leave', kind: 'danger' },
  { type: 'withdraw', label: 'Withdraw', kind: 'danger' },
  { type: 'party', label: 'Change seats', kind: 'secondary' },
  { type: 'join', label: 'Join ride' },
  { type: 'accept', label: 'Accept as driver' },
  { type: 'pickup', label: 'Mark picked up' },
  { type: 'complete', label: 'Complete' },
];

interface Props {
  ride: Ride;
  now: number;
  onChoose(intent: Intent): void;
}

/** The actions that core's rules allow this person now. */
export const RideButtons = memo(function RideButtons({ ride, now, onChoose }: Props): ReactNode {
  const { profile } = useActor();
  const { uses24HourClock } = useDevice();
  const isOnline = useIsOnline();
  if (hasEnded(ride.status)) return null;

  const may = (action: ActionName): boolean => whyNot(action, ride, profile, now) === null;
  const choices = CHOICES.filter(({ type }) => may(type)).map((choice): Choice => {
    if (choice.type !== 'join') return choice;
    if (freeSeats(ride) === 0) return { ...choice, label: 'Ride is full', disabled: true };
    return may('accept') ? { ...choice, kind: 'secondary' } : choice;
  });
  if (ride.viewer === 'driver' && isWaiting(ride.status) && !may('pickup')) {
    const opens = pickupOpensAt(ride);
    choices.push({
      type: 'pickup',
      label: `Pickup opens ${formatWeekday(opens)} ${formatClock(opens, uses24HourClock)}`,
      disabled: true,
    });
  }

  if (choices.length === 0) {
    return (
      <ActionBar>
        <Text centred color="textSoft">
          {whyNot('join', ride, profile, now)?.message}
        </Text>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <OfflineReason deed="join, leave or change a ride" />
      <View style={styles.row}>
        {choices.map(({ type, disabled, ...button }) => (
          <Button
            key={type}
            {...button}
            disabled={disabled || !isOnline}
            onPress={() => onChoose({ type })}
            style={styles.button}
          />
        ))}
      </View>
    </ActionBar>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '46%' },
});
