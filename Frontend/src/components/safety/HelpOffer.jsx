import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useCallable } from '../../hooks/useAction';
import { selectIsOffline, selectProfile } from '../../store/selectors';
import { spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { HelpButton } from './HelpButton';

/** Shown to the author of a post reported for self-harm. It does not mention the report. */
export function HelpOffer() {
  const isPending = useSelector((state) => selectProfile(state)?.isHelpOfferPending);
  const isOffline = useSelector(selectIsOffline);
  const dismissal = useCallable('dismissHelpOffer');
  if (!isPending) return null;
  return (
    <Card gap="sm" style={styles.card}>
      <AppText>If things are heavy right now, you do not have to carry them alone.</AppText>
      <Row wraps>
        <HelpButton variant="secondary" isCompact onOpen={isOffline ? null : dismissal.run} />
        <Button label="Not now" variant="quiet" needsConnection onPress={dismissal.run} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
