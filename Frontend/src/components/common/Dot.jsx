import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../utils/tokens';

export function Dot({ isActive = true, style }) {
  return <View style={[styles.dot, isActive && styles.active, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  active: { backgroundColor: colors.glow, boxShadow: `0 0 6px ${colors.glow}` },
});
