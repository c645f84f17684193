import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';
import { getScatterValue } from '../../utils/scatter';
import { applyOpacity, colors, radii } from '../../utils/tokens';

const MAX_LIGHT_COUNT = 120;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const DRIFT_DISTANCE = 12;

const Light = memo(function Light({ index }) {
  const x = Math.sin(index * GOLDEN_ANGLE);
  const y = -Math.cos(index * GOLDEN_ANGLE);
  const radiusPercent = 38 + 10 * getScatterValue(index, 6);
  const size = 2.5 + 3.5 * getScatterValue(index, 7);
  const entryStyle = useEntryAnimation({
    durationMs: 1600,
    fromX: x * DRIFT_DISTANCE,
    fromY: y * DRIFT_DISTANCE,
  });
  const placement = {
    left: `${50 + x * radiusPercent}%`,
    top: `${50 + y * radiusPercent}%`,
    width: size,
    height: size,
    margin: -size / 2,
    backgroundColor: applyOpacity(colors.glow, 0.5 + 0.5 * getScatterValue(index, 8)),
  };
  return <Animated.View style={[styles.light, placement, entryStyle]} />;
});

/** One light per member, up to a cap. */
export const GatheringLights = memo(function GatheringLights({ count }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {Array.from({ length: Math.min(count, MAX_LIGHT_COUNT) }, (_, index) => (
        <Light key={index} index={index} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ light: { position: 'absolute', borderRadius: radii.pill } });
