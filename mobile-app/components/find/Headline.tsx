import { routeInWords, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import { useNow } from '../../hooks/useNow';
import { useOwnRides } from '../../hooks/useRides';
import { useTripTime } from '../../hooks/useTripTime';
import { useUpdates } from '../../hooks/useUpdates';
import { useStack } from '../../navigation/routes';
import { nextAmong } from '../../utils/nextRide';
import { countdownTo } from '../../utils/tripTime';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RideHeading, StatusPill } from '../ride/RideHeading';
import { NoticeCard } from '../updates/NoticeCard';

function NextRide({ ride, now }: { ride: Ride; now: number }): ReactNode {
  const navigation = useStack();
  const when = useTripTime(ride.departAt, ride.timeZone);
  const plate = ride.driver?.vehicle.plate;
  return (
    <Touchable
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      style={[layout.card, layout.tightStack, styles.next]}
    >
      <Text variant="label" color="accent">
        {['Your next ride', countdownTo(ride.departAt, now)].filter(Boolean).join(' · ')}
      </Text>
      <RideHeading when={when}>
        <StatusPill status={ride.status} />
      </RideHeading>
      <View style={layout.tightRow}>
        <Text variant="small" color="textSoft" numberOfLines={2} style={layout.fill}>
          {routeInWords(ride)}
        </Text>
        {plate && (
          <Text variant="smallStrong" style={styles.plate}>
            {plate}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** What tops Find: an unread cancellation or removal, or else the person's next ride. */
export function Headline({ besides }: { besides?: Ride }): ReactNode {
  const lostRide = useUpdates().data?.pages[0]?.lostRide;
  const now = useNow();
  const next = nextAmong(useOwnRides(), now);
  if (lostRide) return <NoticeCard notice={lostRide} />;
  return next && next.id !== besides?.id && <NextRide ride={next} now={now} />;
}

const styles = StyleSheet.create({
  next: { borderColor: colors.accentFill },
  plate: { maxWidth: '50%' },
});
