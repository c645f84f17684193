import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/selectors';
import { applyOpacity, colors, radii, sizes, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.night,
  secondary: colors.ink,
  danger: colors.alarm,
  quiet: colors.soft,
};

/** Needs no store, so the error screen can use it. */
export function BaseButton({
  label,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) {
  const isMuted = variant === 'primary' && Boolean(disabled);
  const color = isMuted ? colors.soft : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={Boolean(disabled) && !isMuted}
      style={[
        styles.button,
        isMuted ? styles.muted : styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      <AppText variant={variant === 'quiet' ? 'body' : 'strong'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** `needsConnection` disables the button while the app is offline. */
export function Button({ needsConnection = false, disabled, ...buttonProps }) {
  const lacksConnection = useSelector((state) => needsConnection && selectIsOffline(state));
  return <BaseButton disabled={disabled || lacksConnection} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    borderRadius: radii.sm,
    maxWidth: '100%',
  },
  primary: {
    backgroundColor: colors.glow,
    boxShadow: `0 4px 20px ${applyOpacity(colors.glow, 0.25)}`,
  },
  muted: { backgroundColor: colors.raised },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: applyOpacity(colors.alarm, 0.45) },
  quiet: { minHeight: sizes.touchTarget },
});
