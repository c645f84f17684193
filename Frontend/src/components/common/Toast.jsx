import { SECOND_MS } from '@glowworm/domain/time';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';
import { toastDismissed } from '../../store/slices/toastSlice';
import { colors, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

const NOTICE_DURATION_MS = 3.5 * SECOND_MS;
const ERROR_DURATION_MS = 6 * SECOND_MS;

function ToastCard({ toast }) {
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const entryStyle = useEntryAnimation({ durationMs: 240, fromY: -spacing.sm });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : NOTICE_DURATION_MS;
    const timer = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <Animated.View role="alert" style={[styles.position, { top }, entryStyle]}>
      <Card edgeColor={toast.isError ? colors.alarm : colors.glow} style={styles.card}>
        <AppText>{toast.message}</AppText>
      </Card>
    </Animated.View>
  );
}

export function Toast() {
  const toast = useSelector((state) => state.toast);
  return toast && <ToastCard toast={toast} />;
}

const styles = StyleSheet.create({
  // Taps pass through, so the header's buttons work while a toast covers them.
  position: { position: 'absolute', left: 0, right: 0, padding: spacing.sm, pointerEvents: 'none' },
  card: { backgroundColor: colors.raised, boxShadow: `0 8px 24px ${colors.night}` },
});
