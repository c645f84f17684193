import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScatterValue } from '../../utils/scatter';
import { colors, radii } from '../../utils/tokens';

const SPECK_STYLES = Array.from({ length: 16 }, (_, index) => {
  const size = 1.5 + 1.5 * getScatterValue(index, 0);
  return {
    position: 'absolute',
    left: `${98 * getScatterValue(index, 1)}%`,
    top: `${98 * getScatterValue(index, 2)}%`,
    width: size,
    height: size,
    borderRadius: radii.pill,
    opacity: 0.1 + 0.2 * getScatterValue(index, 3),
    backgroundColor: colors.glow,
  };
});

export const Specks = memo(function Specks() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {SPECK_STYLES.map((style, index) => (
        <View key={index} style={style} />
      ))}
    </View>
  );
});
