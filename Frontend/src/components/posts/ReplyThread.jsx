import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useHiddenReplies, useReplies } from '../../hooks/useReplies';
import { useScrollToItem } from '../../hooks/useScrollToItem';
import { spacing } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { LiveList } from '../common/LiveList';
import { Aside } from '../common/Placeholders';
import { SuspensionNotice } from '../safety/SuspensionNotice';
import { PulseDetailCard } from './PulseDetailCard';
import { ReplyRow } from './ReplyRow';

export function ReplyThread({ pulse, focusedReplyId, onClearFocus, onOpenOptions }) {
  const { list, isPartial } = useReplies(pulse.id, focusedReplyId);
  const hiddenReplies = useHiddenReplies(pulse.id);
  const scrollProps = useScrollToItem(list.items, focusedReplyId);

  const renderItem = useCallback(
    ({ item }) => (
      <ReplyRow
        reply={item}
        isHighlighted={item.id === focusedReplyId}
        onOpenOptions={onOpenOptions}
      />
    ),
    [focusedReplyId, onOpenOptions],
  );

  return (
    <LiveList
      key={isPartial ? 'partial' : 'full'}
      list={list}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SuspensionNotice />
          <PulseDetailCard pulse={pulse} onOpenOptions={onOpenOptions} />
          <AppText variant="label">Replies</AppText>
          {isPartial && (
            <Button
              label="Show earlier replies"
              variant="secondary"
              isCompact
              onPress={onClearFocus}
            />
          )}
        </Column>
      }
      footer={hiddenReplies.map((reply) => (
        <ReplyRow key={reply.id} reply={reply} onOpenOptions={onOpenOptions} />
      ))}
      emptyState={hiddenReplies.length === 0 && <Aside>No replies yet.</Aside>}
      endMessage="That is every reply so far."
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.sm } });
