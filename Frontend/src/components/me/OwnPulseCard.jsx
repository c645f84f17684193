import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatReplyCount, formatTimeAgo } from '../../utils/format';
import { colors, sizes, spacing } from '../../utils/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { TrashIcon } from '../common/icons';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { PostAge } from '../posts/Byline';
import { PostText } from '../posts/PostText';

export const OwnPulseCard = memo(function OwnPulseCard({ pulse, numberOfLines, onOpenOptions }) {
  const navigation = useNavigation();
  const formatAge = (ageMs) => `${formatTimeAgo(ageMs)} · ${formatReplyCount(pulse.replyCount)}`;
  return (
    <Card role="article" edgeColor={colors.glow} isPadded={false}>
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate('PulseDetail', { pulseId: pulse.id })}
      >
        <PostText post={pulse} variant="pulse" numberOfLines={numberOfLines} />
        <Column style={styles.details}>
          <PostAge createdAt={pulse.createdAt} formatAge={formatAge} />
        </Column>
      </Touchable>
      <IconButton
        label="Delete pulse"
        Icon={TrashIcon}
        variant="plain"
        style={styles.delete}
        onPress={() => onOpenOptions({ postType: 'pulse', post: pulse, step: 'delete' })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.md },
  details: { paddingRight: sizes.avatar },
  delete: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
