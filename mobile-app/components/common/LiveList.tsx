import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { Callout } from './Callout';
import { Body } from './Screen';
import { Text } from './Text';

const RowCount = createContext({ current: 0 });

// FlashList throws if a row reports its size after the list has become too short to hold it.
function Cell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const rowCount = useContext(RowCount);
  return <View {...props} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}

export interface ListQuery {
  data?: unknown;
  isError: boolean;
  hasNextPage?: boolean;
  refetch(): Promise<unknown>;
  fetchNextPage?(options: { cancelRefetch: boolean }): unknown;
}

export interface LiveListProps<Row> {
  /** A string among them is a heading. */
  rows: (Row | string)[];
  renderRow(row: Row): ReactElement;
  query: ListQuery;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  /** The list returns to its top whenever this changes. */
  topOn?: unknown;
}

/** Rows under a heading, or no rows at all. */
export function section<Row>(heading: string, rows: Row[]): (Row | string)[] {
  return rows.length > 0 ? [heading, ...rows] : [];
}

const keyOf = (row: { id: string } | string): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: unknown): string => typeof row;
// A row that arrives at the top should be seen, not kept out of view.
const FOLLOWS_THE_TOP = { disabled: true };
// By default the first rows are drawn and measured one at a time.
const A_SCREENFUL_FIRST = { initialDrawBatchSize: 4 };

/** A list that can be pulled to refresh, loads more at its end, and may shrink at any time. */
export function LiveList<Row extends { id: string }>({
  rows,
  renderRow,
  query,
  header,
  footer,
  empty,
  topOn,
}: LiveListProps<Row>): ReactNode {
  const { data, isError, hasNextPage, refetch, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);
  const list = useRef<FlashListRef<Row | string>>(null);
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = rows.length;
  });
  useEffect(() => {
    if (topOn) list.current?.scrollToOffset({ offset: 0 });
  }, [topOn]);

  function pull(): void {
    setIsPulled(true);
    void refetch().then(() => setIsPulled(false));
  }
  const loadMore = (): void => void (hasNextPage && fetchNextPage?.({ cancelRefetch: false }));

  const refreshControl = (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={pull}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.chip}
    />
  );
  const staleness = data !== undefined && isError && isOnline && (
    <Callout tone="red" message="This list could not be refreshed.">
      <Button label="Retry" kind="secondary" busy={isPulled} onPress={pull} />
    </Callout>
  );
  const more = isError ? (
    <Button label="Load more" kind="secondary" onPress={loadMore} />
  ) : (
    <ActivityIndicator accessibilityLabel="Loading more" color={colors.textMuted} />
  );

  // A header may hold a map, which is too costly to mount again when rows come or go.
  if (rows.length === 0 && !header && !footer)
    return (
      <Body refreshControl={refreshControl}>
        {staleness}
        {empty}
      </Body>
    );
  return (
    <RowCount value={rowCount}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {typeof item === 'string' ? (
              <Text role="heading" variant="heading">
                {item}
              </Text>
            ) : (
              renderRow(item)
            )}
          </View>
        )}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={Cell}
        ListHeaderComponent={
          header || staleness ? (
            <View style={[layout.stack, styles.row]}>
              {header}
              {staleness}
            </View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.row}>{empty}</View>}
        ListFooterComponent={
          <View style={[layout.gutters, styles.clearOfButton]}>
            {footer}
            {hasNextPage && isOnline && more}
          </View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={FOLLOWS_THE_TOP}
        overrideProps={A_SCREENFUL_FIRST}
      />
    </RowCount>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.base, paddingBottom: space.md },
  // For the last row to clear a floating button.
  clearOfButton: { paddingBottom: 76 },
});
