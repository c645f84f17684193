import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { ArrowUpIcon } from '../common/icons';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export function NewPulsesPill({ onPress }) {
  return (
    <Touchable style={styles.pill} onPress={onPress}>
      <Row>
        <ArrowUpIcon size={16} color={colors.glow} />
        <AppText variant="strong">New pulses</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.night}`,
  },
});
