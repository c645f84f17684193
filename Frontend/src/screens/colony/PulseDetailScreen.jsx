import { useState } from 'react';
import { useSelector } from 'react-redux';
import { StackHeader } from '../../components/common/Headers';
import { IconButton } from '../../components/common/IconButton';
import { FlagIcon } from '../../components/common/icons';
import { EmptyState, LoadingState } from '../../components/common/Placeholders';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { PostOptionsSheet } from '../../components/posts/PostOptionsSheet';
import { ReplyComposer } from '../../components/posts/ReplyComposer';
import { ReplyThread } from '../../components/posts/ReplyThread';
import { usePulse } from '../../hooks/usePulse';
import { selectUserId } from '../../store/selectors';

export function PulseDetailScreen({ navigation, route }) {
  const { pulseId, replyId } = route.params;
  const pulse = usePulse(pulseId);
  const userId = useSelector(selectUserId);
  const [optionsTarget, setOptionsTarget] = useState(null);

  function focusReply(id) {
    if (navigation.isFocused()) navigation.setParams({ replyId: id });
  }

  const reportButton = pulse && pulse.authorId !== userId && (
    <IconButton
      label="Report"
      Icon={FlagIcon}
      onPress={() => setOptionsTarget({ postType: 'pulse', post: pulse, step: 'report' })}
    />
  );

  return (
    <Screen header={<StackHeader title="Pulse" action={reportButton} />}>
      {pulse ? (
        <ReplyThread
          pulse={pulse}
          focusedReplyId={replyId}
          onClearFocus={() => focusReply(null)}
          onOpenOptions={setOptionsTarget}
        />
      ) : (
        <ScrollContent>
          {pulse === null ? (
            <EmptyState
              title="This pulse is gone"
              message="It was deleted, or it is hidden from you."
            />
          ) : (
            <LoadingState cardCount={1} />
          )}
        </ScrollContent>
      )}
      <ReplyComposer
        pulseId={pulseId}
        acceptsReplies={pulse?.status === 'visible'}
        onSent={focusReply}
      />
      {optionsTarget && <PostOptionsSheet target={optionsTarget} onChange={setOptionsTarget} />}
    </Screen>
  );
}
