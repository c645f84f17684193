import { REPORT_REASONS } from '@glowworm/domain/moderation';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useQueueDecision } from '../../hooks/useQueueDecision';
import { selectUserId } from '../../store/selectors';
import { formatDuration, REASON_LABELS } from '../../utils/format';
import { colors, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { Byline } from '../posts/Byline';
import { PostText } from '../posts/PostText';
import { SuspensionSheet } from './SuspensionSheet';

const TYPE_LABELS = { pulse: 'Pulse', reply: 'Reply' };

function DecisionButtons({ queueItem }) {
  const decision = useQueueDecision(queueItem);
  const [isSuspending, setIsSuspending] = useState(false);
  const buttonProps = {
    isCompact: true,
    needsConnection: true,
    disabled: decision.isPending,
    style: styles.button,
  };
  return (
    <Row wraps>
      <Button
        label="Dismiss"
        variant="secondary"
        onPress={decision.dismissReports}
        {...buttonProps}
      />
      <Button label="Remove" variant="danger" onPress={decision.removePost} {...buttonProps} />
      <Button
        label="Suspend handle"
        variant="danger"
        onPress={() => setIsSuspending(true)}
        {...buttonProps}
      />
      {isSuspending && (
        <SuspensionSheet
          queueItem={queueItem}
          onSuspend={decision.suspendAuthor}
          onClose={() => setIsSuspending(false)}
        />
      )}
    </Row>
  );
}

export const QueueCard = memo(function QueueCard({ queueItem }) {
  const { targetType, authorId, authorHandle, parentPulse, reasonCounts, isHidden } = queueItem;
  const isOwnPost = useSelector(selectUserId) === authorId;
  const formatAge = (ageMs) => `${TYPE_LABELS[targetType]} · waiting ${formatDuration(ageMs)}`;
  return (
    <Card role="article" gap="md">
      <Byline handle={authorHandle} createdAt={queueItem.createdAt} formatAge={formatAge} />
      <PostText post={queueItem} variant="pulse" />
      {parentPulse && (
        <Column style={styles.parentPulse}>
          <AppText variant="caption">In reply to {parentPulse.authorHandle}</AppText>
          <PostText post={parentPulse} variant="aside" />
        </Column>
      )}
      <Row wraps>
        {REPORT_REASONS.filter((reason) => reasonCounts[reason] > 0).map((reason) => (
          <Chip
            key={reason}
            label={`${REASON_LABELS[reason]} · ${reasonCounts[reason]}`}
            color={reason === 'self_harm' ? colors.glow : colors.ink}
          />
        ))}
        {isHidden && <Chip label="hidden" />}
      </Row>
      {isOwnPost ? (
        <AppText variant="caption">These are your own words, so another moderator decides.</AppText>
      ) : (
        <DecisionButtons queueItem={queueItem} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  parentPulse: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.outline },
});
