import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatReplyCount } from '../../utils/format';
import { colors, spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FeelingCounts } from '../common/Feelings';
import { MessageCircleIcon } from '../common/icons';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { Byline } from './Byline';
import { OptionsButton } from './OptionsButton';
import { PostText } from './PostText';

export const PulseCard = memo(function PulseCard({ pulse, onOpen, onOpenOptions }) {
  return (
    <Card role="article" edgeColor={colors.glow} isPadded={false}>
      <Touchable style={styles.body} onPress={() => onOpen(pulse.id)}>
        <Byline handle={pulse.authorHandle} createdAt={pulse.createdAt} />
        <PostText post={pulse} variant="pulse" numberOfLines={16} />
        <Row isSpread wraps>
          <FeelingCounts counts={pulse.reactionCounts} />
          <Row gap="xs">
            <MessageCircleIcon size={16} color={colors.soft} />
            <AppText variant="caption">{formatReplyCount(pulse.replyCount)}</AppText>
          </Row>
        </Row>
      </Touchable>
      <OptionsButton postType="pulse" post={pulse} onOpen={onOpenOptions} />
    </Card>
  );
});

const styles = StyleSheet.create({ body: { gap: spacing.sm + spacing.xs, padding: spacing.md } });
