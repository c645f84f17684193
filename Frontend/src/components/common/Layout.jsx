import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/tokens';

/** `gap` names a spacing token. `fills` takes the free space of the parent. */
export function Column({ gap, fills, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, fills && styles.fill, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', wraps, isSpread, style, ...columnProps }) {
  const rowStyle = [styles.row, wraps && styles.wrap, isSpread && styles.spread, style];
  return <Column gap={gap} style={rowStyle} {...columnProps} />;
}

/** Pushes what follows it to the end of a scrolling column. */
export function Spacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
  spread: { justifyContent: 'space-between' },
  spacer: { flexGrow: 1 },
});
