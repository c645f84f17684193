import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../utils/tokens';

/** The base of every control: a role, a thumb-sized target and feedback when pressed. */
export function Touchable({
  role = 'button',
  disabled,
  isDimmed = disabled,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  dimmed: { opacity: 0.45 },
});
