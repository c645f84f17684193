import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../utils/tokens';
import { Column } from './Layout';

export function Card({ edgeColor, isPadded = true, style, ...columnProps }) {
  const edgeStyle = edgeColor && { borderLeftWidth: 2, borderLeftColor: edgeColor };
  return (
    <Column style={[styles.card, isPadded && styles.padded, edgeStyle, style]} {...columnProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.md },
});
