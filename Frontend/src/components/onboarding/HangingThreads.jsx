import { StyleSheet, View } from 'react-native';
import { getScatterValue } from '../../utils/scatter';
import { applyOpacity, colors, radii, spacing } from '../../utils/tokens';

const THREADS = Array.from({ length: 21 }, (_, index) => ({
  lengthRatio: 0.1 + 0.85 * getScatterValue(index, 4),
  size: 3 + 4 * getScatterValue(index, 5),
}));

export function HangingThreads() {
  return (
    <View aria-hidden style={styles.threads}>
      {THREADS.map(({ lengthRatio, size }, index) => (
        <View key={index} style={styles.thread}>
          <View style={[styles.line, { flex: lengthRatio }]} />
          <View style={[styles.light, { width: size, height: size }]} />
          <View style={{ flex: 1 - lengthRatio }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  threads: {
    flexGrow: 3,
    flexBasis: 56,
    maxHeight: 260,
    flexDirection: 'row',
    marginTop: -spacing.sm,
  },
  thread: { flex: 1, alignItems: 'center' },
  line: { width: 1, backgroundColor: applyOpacity(colors.glow, 0.2) },
  light: {
    borderRadius: radii.pill,
    backgroundColor: colors.glow,
    boxShadow: `0 0 8px 3px ${applyOpacity(colors.glow, 0.35)}`,
  },
});
