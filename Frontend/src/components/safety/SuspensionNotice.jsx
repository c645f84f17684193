import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useWriteAccess } from '../../hooks/useWriteAccess';
import { selectTimezone } from '../../store/selectors';
import { describeSuspension } from '../../utils/format';
import { colors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function SuspensionNotice() {
  const { settings } = useServices();
  const { isSuspended, suspendedUntil } = useWriteAccess();
  const timezone = useSelector(selectTimezone);
  if (!isSuspended) return null;
  return (
    <Card edgeColor={colors.alarm} gap="xs">
      <AppText variant="strong">{describeSuspension(suspendedUntil, timezone)}</AppText>
      <AppText variant="caption" selectable>
        You can read, but not post, reply, react or drop a feeling. If this seems wrong, write to{' '}
        {settings.contactEmail}.
      </AppText>
    </Card>
  );
}
