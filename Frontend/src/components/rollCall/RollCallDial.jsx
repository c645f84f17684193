import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, spacing } from '../../utils/tokens';
import { GatheringLights } from './GatheringLights';

const MAX_SIZE = 360;
const RING = { cx: 50, cy: 50, r: 34, fill: 'none', strokeWidth: 1 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring filled to `progress` (0 to 1), with lights around it and `children` inside. */
export function RollCallDial({ progress = 0, lightCount = 0, children }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - spacing.xl, height * 0.42);
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <GatheringLights count={lightCount} />
      <Svg aria-hidden viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...RING}
            stroke={colors.glow}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
