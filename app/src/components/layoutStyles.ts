import { StyleSheet } from 'react-native';
import { GAP } from '../theme/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  spacedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
