import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius, space, tintOf } from '../../design-system/tokens';
import { messageOf } from '../../services/api/client';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  tone: 'yellow' | 'red' | 'pink' | 'accent';
  title?: string;
  message: string;
  children?: ReactNode;
}

export function Callout({ tone, title, message, children }: Props): ReactNode {
  const isWarning = tone === 'yellow' || tone === 'red';
  return (
    <View style={[styles.callout, { backgroundColor: tintOf(tone) }]}>
      <View role={isWarning ? 'alert' : undefined} aria-live="polite" style={layout.row}>
        <Icon
          name={isWarning ? 'alert-circle-outline' : 'information-outline'}
          size={22}
          color={colors[tone]}
        />
        <View style={layout.fill}>
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant={isWarning ? 'body' : 'small'}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** Shows why something failed, and nothing if it did not. */
export function Failure({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return <Callout tone="red" message={typeof error === 'string' ? error : messageOf(error)} />;
}

const styles = StyleSheet.create({
  callout: { borderRadius: radius.control, padding: space.md, gap: space.md },
});
