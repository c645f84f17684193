import { StyleSheet, Text } from 'react-native';
import { MAX_DISPLAY_FONT_SCALE, typography } from '../../utils/tokens';

// Text that is already large grows less with the system's text size, as in the systems' own bars.
const DISPLAY_VARIANTS = ['wordmark', 'title', 'numeral'];

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : undefined
      }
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
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
