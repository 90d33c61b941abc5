import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { messageOf } from '../../services/api/client';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

function Skeleton(): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={[layout.stack, layout.gutters, styles.skeleton]}
    >
      {[1, 2, 3].map((card) => (
        <View key={card} style={[layout.card, styles.card]}>
          {(['40%', '80%', '65%', '30%'] as const).map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data if there is any, and otherwise whether it is offline, failed or loading. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        tone="yellow"
        title="No connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!query.error) return <Skeleton />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="red"
      title="That did not load"
      message={messageOf(query.error)}
    >
      <Button label="Retry" kind="secondary" onPress={() => query.refetch()} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  card: { gap: space.md, paddingVertical: space.lg },
  line: { height: 15, borderRadius: radius.chip, backgroundColor: colors.chip },
});
