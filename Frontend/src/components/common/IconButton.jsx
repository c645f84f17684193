import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../utils/tokens';
import { Dot } from './Dot';
import { Touchable } from './Touchable';

const VARIANTS = {
  raised: { backgroundColor: colors.raised, iconColor: colors.ink },
  plain: { backgroundColor: 'transparent', iconColor: colors.soft },
  primary: { backgroundColor: colors.glow, iconColor: colors.night },
  primaryDisabled: { backgroundColor: colors.border, iconColor: colors.soft },
};

export function IconButton({
  label,
  Icon,
  variant = 'raised',
  iconSize = sizes.icon,
  hasDot,
  disabled,
  style,
  ...touchableProps
}) {
  const isMuted = variant === 'primary' && disabled;
  const { backgroundColor, iconColor } = VARIANTS[isMuted ? 'primaryDisabled' : variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      isDimmed={Boolean(disabled) && !isMuted}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon size={iconSize} color={iconColor} />
      {hasDot && <Dot style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  dot: { position: 'absolute', top: 9, right: 10 },
});
