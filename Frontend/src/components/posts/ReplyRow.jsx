import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../utils/tokens';
import { Column } from '../common/Layout';
import { Byline } from './Byline';
import { OptionsButton } from './OptionsButton';
import { PostText } from './PostText';

export const ReplyRow = memo(function ReplyRow({ reply, isHighlighted, onOpenOptions }) {
  return (
    <Column role="article" gap="xs" style={[styles.row, isHighlighted && styles.highlighted]}>
      <Byline handle={reply.authorHandle} createdAt={reply.createdAt} />
      <Column gap="xs" style={styles.text}>
        <PostText post={reply} />
      </Column>
      <OptionsButton postType="reply" post={reply} onOpen={onOpenOptions} style={styles.options} />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.sm, borderRadius: radii.sm },
  highlighted: { backgroundColor: applyOpacity(colors.glow, 0.08) },
  text: { paddingLeft: sizes.avatar + spacing.sm },
  options: { top: spacing.xs },
});
