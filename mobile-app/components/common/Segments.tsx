import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  labels,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {(Object.keys(labels) as Value[]).map((segment) => (
        <Touchable
          key={segment}
          role="tab"
          aria-label={labels[segment]}
          aria-selected={segment === value}
          onPress={() => onChange(segment)}
          style={[layout.fill, layout.centred, segment === value && styles.selected]}
        >
          <Text variant="strong" color={segment === value ? 'text' : 'textSoft'}>
            {labels[segment]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderRadius: radius.control,
    marginHorizontal: space.base,
    marginBottom: space.md,
  },
  selected: { backgroundColor: colors.accentFill, borderRadius: radius.control },
});
