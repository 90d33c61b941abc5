import type { Ride } from '@seatfolk/core';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { PagedRides } from '../../hooks/useRides';
import { useStack } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Body } from '../common/Screen';
import type { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { RideCard } from './RideCard';

interface RowProps<R extends Ride> {
  row: R | string;
  now: number;
  tagsOf(ride: R): Tag[];
}

const Row = memo(function Row({ row, now, tagsOf }: RowProps<Ride>): ReactNode {
  const navigation = useStack();
  return (
    <View style={styles.row}>
      {typeof row === 'string' ? (
        <Text role="heading" variant="heading">
          {row}
        </Text>
      ) : (
        <RideCard
          ride={row}
          tags={tagsOf(row)}
          now={now}
          onPress={() => navigation.navigate('RideDetail', { rideId: row.id })}
        />
      )}
    </View>
  );
});

interface Props<R extends Ride> extends Pick<RowProps<R>, 'tagsOf'> {
  /** Rides, with a string for each heading among them. */
  rows: (R | string)[];
  query: Pick<PagedRides, 'isError'> & { refetch(): Promise<unknown> } & Partial<
      Pick<PagedRides, 'hasNextPage' | 'fetchNextPage'>
    >;
  header?: ReactNode;
  empty: ReactElement;
}

/** Rides under a heading, or no rows at all. */
export function section<R extends Ride>(heading: string, rides: R[]): (R | string)[] {
  return rides.length > 0 ? [heading, ...rides] : [];
}

const keyOf = (row: Ride | string): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: Ride | string): string => typeof row;

export function RideList<R extends Ride>({
  rows,
  tagsOf,
  query,
  header,
  empty,
}: Props<R>): ReactNode {
  const now = useNow(60_000);
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);
  const renderRow = useCallback(
    ({ item }: { item: R | string }) => <Row row={item} now={now} tagsOf={tagsOf} />,
    [now, tagsOf],
  );

  function pull(): void {
    setIsPulled(true);
    void query.refetch().then(() => setIsPulled(false));
  }
  const loadMore = (): void => void (query.hasNextPage && query.fetchNextPage?.());

  const refreshControl = (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={pull}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.chip}
    />
  );
  const staleness = query.isError && isOnline && (
    <Callout tone="red" message="These rides could not be refreshed.">
      <Button label="Retry" kind="secondary" busy={isPulled} onPress={pull} />
    </Callout>
  );
  const more = query.isError ? (
    <Button label="Load more" kind="secondary" onPress={loadMore} />
  ) : (
    <ActivityIndicator accessibilityLabel="Loading more rides" color={colors.textMuted} />
  );

  if (rows.length === 0)
    return (
      <Body refreshControl={refreshControl}>
        {header}
        {staleness}
        {empty}
      </Body>
    );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={
        header || staleness ? (
          <View style={[layout.stack, styles.row]}>
            {header}
            {staleness}
          </View>
        ) : null
      }
      ListFooterComponent={
        <View style={styles.footer}>{query.hasNextPage && isOnline && more}</View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      // A ride that arrives at the top should be seen, not kept out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.base, paddingBottom: space.md },
  // Tall enough for the last card to clear a floating button.
  footer: { minHeight: 72, paddingHorizontal: space.base },
});
