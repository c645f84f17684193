import { DAILY_LIMITS } from '@glowworm/domain/limits';
import { StyleSheet } from 'react-native';
import { useComposer } from '../../hooks/useComposer';
import { colors, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SendHorizontalIcon } from '../common/icons';
import { Input } from '../common/Input';
import { Column, Row } from '../common/Layout';
import { LimitNotice } from '../safety/LimitNotice';
import { DraftFeedback, DraftLength } from './DraftFeedback';

/** When the pulse no longer `acceptsReplies`, a half-written reply stays on screen. */
export function ReplyComposer({ pulseId, acceptsReplies, onSent }) {
  const composer = useComposer({ pulseId, onSent });
  const canReply = acceptsReplies && !composer.isSuspended;
  if (!canReply && !composer.text) return null;

  return (
    <Column gap="sm" style={styles.bar}>
      {composer.remaining === 0 && <LimitNotice />}
      <Row>
        <Input
          aria-label="Write a reply"
          placeholder="Write a reply"
          multiline
          value={composer.text}
          onChangeText={composer.setText}
          style={styles.input}
        />
        <IconButton
          label="Send reply"
          Icon={SendHorizontalIcon}
          variant="primary"
          disabled={!canReply || !composer.canSend || composer.isSending}
          onPress={composer.send}
          style={styles.send}
        />
      </Row>
      <DraftFeedback composer={composer} />
      <Row isSpread wraps>
        <AppText variant="caption">
          Replies left {composer.remaining}/{DAILY_LIMITS.replies}
        </AppText>
        <DraftLength composer={composer} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.night,
  },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
  send: { width: 48, height: 48 },
});
