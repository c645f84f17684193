import { StyleSheet, Text } from 'react-native';
import { typography } from '../../utils/tokens';

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        color && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
