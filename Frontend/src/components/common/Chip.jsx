import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../utils/tokens';
import { AppText } from './AppText';

export function Chip({ label, color = colors.ink }) {
  return (
    <View style={styles.chip}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
});
