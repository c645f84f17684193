import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../utils/tokens';
import { Dot } from './Dot';
import { Touchable } from './Touchable';

const VARIANTS = {
  raised: { backgroundColor: colors.raised, iconColor: colors.ink },
  plain: { backgroundColor: 'transparent', iconColor: colors.soft },
  primary: { backgroundColor: colors.glow, iconColor: colors.night },
};

export function IconButton({
  label,
  Icon,
  variant = 'raised',
  iconSize = sizes.icon,
  hasDot,
  style,
  ...touchableProps
}) {
  const { backgroundColor, iconColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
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
