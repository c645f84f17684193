import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsFocused } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsOffline } from '../../store/selectors';
import { colors, radii, spacing } from '../../utils/tokens';
import { AppText } from './AppText';
import { CloudOffIcon } from './icons';
import { Row } from './Layout';

const MESSAGE = 'You are offline. Nothing can be sent for now.';

export function OfflineBanner() {
  const isFocused = useIsFocused();
  const isShown = useSelector(selectIsOffline) && isFocused;
  useAnnouncement(isShown ? MESSAGE : null);
  if (!isShown) return null;
  return (
    <Row role="status" style={styles.banner}>
      <CloudOffIcon size={16} color={colors.glow} />
      <AppText variant="caption" color={colors.ink} style={styles.message}>
        {MESSAGE}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  message: { flex: 1 },
});
