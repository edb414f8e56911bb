import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { radius, space } from './layout';

/** A raised shadow means "tap me". An inset one means information. */
export const surfaces = StyleSheet.create({
  raised: {
    backgroundColor: colors.surface,
    borderRadius: radius.action,
    boxShadow: '0 2px 7px rgba(26, 26, 46, 0.16)',
  },
  lifted: { backgroundColor: colors.primary, boxShadow: '0 6px 14px rgba(26, 26, 46, 0.28)' },
  inset: {
    backgroundColor: colors.page,
    borderRadius: radius.info,
    padding: space.md,
    boxShadow: 'inset 0 2px 6px rgba(0, 0, 0, 0.12), inset 0 0 2px rgba(0, 0, 0, 0.08)',
  },
  outlined: {
    backgroundColor: colors.surface,
    borderRadius: radius.question,
    borderWidth: 1,
    borderColor: colors.border,
    padding: space.md,
  },
  hairline: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
});

export const flex = StyleSheet.create({
  fill: { flex: 1 },
  stretch: { flexGrow: 1 },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.xs },
  between: { justifyContent: 'space-between' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  tight: { gap: space.xs },
  list: { gap: space.sm - 2 },
  stack: { gap: space.sm },
  loose: { gap: space.md },
});
