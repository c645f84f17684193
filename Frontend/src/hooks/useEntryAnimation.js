import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsMotionReduced } from '../store/selectors';

/**
 * Returns an animated style that fades a view in from an offset, or no motion when it is
 * reduced.
 */
export function useEntryAnimation({ durationMs, fromX = 0, fromY = 0 }) {
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [durationMs, isMotionReduced, progress]);

  const interpolateFrom = (offset) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  return {
    opacity: progress,
    transform: [{ translateX: interpolateFrom(fromX) }, { translateY: interpolateFrom(fromY) }],
  };
}
