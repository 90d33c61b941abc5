import { StyleSheet } from 'react-native';
import { colors, radius, space } from './tokens';

/** The arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  gutters: { paddingHorizontal: space.base },
  centred: { alignItems: 'center', justifyContent: 'center' },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.base,
    paddingVertical: space.md,
  },
});
