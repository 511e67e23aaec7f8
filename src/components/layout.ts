import { StyleSheet } from 'react-native';

/** Arrangements that many screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  centeredRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  spreadRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  ignoreTouches: { pointerEvents: 'none' },
  passTouches: { pointerEvents: 'box-none' },
});
