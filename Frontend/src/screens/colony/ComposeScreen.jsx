import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PulseAllowance } from '../../components/colony/PulseAllowance';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Headers';
import { Input } from '../../components/common/Input';
import { Column, Row } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { DraftFeedback, DraftLength } from '../../components/posts/DraftFeedback';
import { LimitNotice } from '../../components/safety/LimitNotice';
import { SuspensionNotice } from '../../components/safety/SuspensionNotice';
import { useComposer } from '../../hooks/useComposer';
import { selectHandle } from '../../store/selectors';
import { spacing, typography } from '../../utils/tokens';

export function ComposeScreen({ navigation }) {
  const handle = useSelector(selectHandle);

  function returnToColony(sentPulseId) {
    // The member may have closed Compose while the send was in flight.
    if (navigation.isFocused())
      navigation.popTo('Tabs', { screen: 'Colony', params: { sentPulseId } });
  }
  const composer = useComposer({ onSent: returnToColony });
  const isAtLimit = composer.remaining === 0 && !composer.isSending;

  const footer = (
    <>
      <DraftFeedback composer={composer} />
      <Row isSpread wraps>
        <PulseAllowance />
        <DraftLength composer={composer} />
      </Row>
      <Button
        label="Send"
        disabled={!composer.canSend}
        isBusy={composer.isSending}
        onPress={composer.send}
      />
    </>
  );

  return (
    <ScrollScreen header={<StackHeader title="New pulse" isModal />} footer={footer}>
      <SuspensionNotice />
      {isAtLimit && <LimitNotice />}
      <Input
        aria-label="Your pulse"
        placeholder="How is it, really?"
        multiline
        autoFocus={!isAtLimit && !composer.isSuspended}
        readOnly={composer.isSuspended}
        value={composer.text}
        onChangeText={composer.setText}
        style={styles.input}
      />
      <Column gap="xs">
        <AppText variant="caption" isCentered>
          as {handle}
        </AppText>
        <AppText variant="aside" isCentered>
          It stays in the Colony for 48 hours.
        </AppText>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.heading,
    flexGrow: 1,
    minHeight: 96,
    maxHeight: 320,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
