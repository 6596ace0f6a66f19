/** Arrangements that have nothing to do with colour, shared by every screen. */
import { StyleSheet } from 'react-native';
import { DIMMED } from '../theme/palette';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  /** Side by side while they fit, which large text can end. */
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  stack: { gap: 10 },
  centred: { alignItems: 'center', gap: 8 },
  centredText: { textAlign: 'center' },
  dimmed: { opacity: DIMMED },
});
