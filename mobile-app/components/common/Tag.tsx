import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tintOf, type Tone } from '../../design-system/tokens';
import { Text } from './Text';

export interface Tag {
  label: string;
  tone?: Tone;
}

export function TagRow({ tags }: { tags: Tag[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <View style={styles.row}>
      {tags.map(({ label, tone }, position) => (
        // Keyed by position, so that a recycled list row reuses its views.
        <Text
          key={position}
          variant="caption"
          color={tone ?? 'textSoft'}
          style={[styles.tag, tone && { backgroundColor: tintOf(tone) }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    flexShrink: 1,
  },
});
