import { isLostRide, searchLike, type Notice } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActor, useSession } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { useNow } from '../../hooks/useNow';
import { useLastSearch } from '../../hooks/useStored';
import { useSubmission } from '../../hooks/useSubmission';
import { useTripTime } from '../../hooks/useTripTime';
import { markRead } from '../../hooks/useUpdates';
import { showMatches, useStack } from '../../navigation/routes';
import { serverNow } from '../../services/clock';
import { ageOf } from '../../utils/tripTime';
import { Button } from '../common/Button';
import { Hint } from '../common/Field';
import { TintedIcon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { NOTICE_ICONS } from './noticeIcons';

/** Searches for the same trip, or opens Search if that cannot be done. */
function FindAnother({ notice }: { notice: Notice }): ReactNode {
  const navigation = useStack();
  const session = useSession();
  const actor = useActor();
  const [, saveSearch] = useLastSearch();
  const finding = useSubmission(async () => {
    const { rideCache } = session;
    const ride =
      rideCache.find(notice.rideId) ?? (await rideCache.refresh(notice.rideId).catch(() => null));
    markRead(session, notice.id);
    if (!ride || Date.parse(ride.departAt) <= serverNow()) return navigation.navigate('Search');
    const seats = ride.members.find(({ userId }) => userId === actor.id)?.partySize ?? 1;
    saveSearch({ ...searchLike(ride), seats, timeZone: ride.timeZone });
    showMatches(navigation);
  });
  return (
    <Button
      label="Find another ride"
      kind="secondary"
      busy={finding.isBusy}
      onPress={finding.submit}
    />
  );
}

interface Props {
  notice: Notice;
  /** How many notices of its kind and ride it stands for. */
  count?: number;
  onAboutPerson?(): void;
}

export function NoticeCard({ notice, count = 1, onAboutPerson }: Props): ReactNode {
  const navigation = useStack();
  const now = useNow();
  const { zone } = useTripTime(notice.createdAt, notice.timeZone);
  const [icon, tone] = NOTICE_ICONS[notice.kind];
  const title = count > 1 ? `${notice.title} (${count})` : notice.title;
  const body = zone ? `${notice.body} Times are local to the pickup.` : notice.body;
  return (
    <View style={[layout.card, layout.tightStack]}>
      <View>
        <Touchable
          aria-label={`${notice.read ? '' : 'Unread: '}${title}. ${body}`}
          onPress={() => navigation.navigate('RideDetail', { rideId: notice.rideId })}
          style={styles.notice}
        >
          <TintedIcon name={icon} tone={tone} />
          <View style={layout.fill}>
            <View style={layout.tightRow}>
              <Text variant="strong" style={layout.fill}>
                {title}
              </Text>
              <Hint>{ageOf(notice.createdAt, now)}</Hint>
              {!notice.read && <View style={styles.unread} />}
            </View>
            <Text variant="small" color="textSoft" style={onAboutPerson && styles.besideMenu}>
              {body}
            </Text>
          </View>
        </Touchable>
        {onAboutPerson && (
          <View style={styles.menu}>
            <IconButton
              icon="dots-horizontal"
              color="textMuted"
              label="Block or report"
              onPress={onAboutPerson}
            />
          </View>
        )}
      </View>
      {isLostRide(notice.kind) && <FindAnother notice={notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md },
  unread: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  besideMenu: { marginRight: space.xxl },
  menu: { position: 'absolute', right: -space.md, bottom: -space.sm },
});
