import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing, typography } from '../../utils/tokens';

export function Input({ style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.soft}
      selectionColor={colors.glow}
      keyboardAppearance="dark"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[inputStyles.box, inputStyles.text, style, isFocused && inputStyles.focused]}
      {...inputProps}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  // No line height: iOS misplaces a single-line input's text with one.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
  },
  focused: {
    borderColor: colors.glow,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: applyOpacity(colors.glow, 0.15),
  },
});
