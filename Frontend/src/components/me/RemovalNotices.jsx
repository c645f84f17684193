import { useSelector } from 'react-redux';
import { useCallable } from '../../hooks/useAction';
import { useHasBeenFocused } from '../../hooks/useHasBeenFocused';
import { useLiveQuery } from '../../hooks/useLiveData';
import { DELETE_CALLABLES } from '../../hooks/usePostActions';
import { queries } from '../../services/queries';
import { selectIsOffline, selectTimezone, selectUserId } from '../../store/selectors';
import { formatDate } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { XIcon } from '../common/icons';
import { Row } from '../common/Layout';

const REMOVAL_REASONS = {
  spam: 'as spam',
  hate: 'as hate',
  self_harm: 'out of concern about self-harm',
  other: 'for breaking the community rules',
};

function RemovalNotice({ postType, post }) {
  const date = formatDate(post.createdAt, useSelector(selectTimezone));
  const isOffline = useSelector(selectIsOffline);
  const deletion = useCallable(DELETE_CALLABLES[postType]);
  return (
    <Row isSpread>
      <AppText variant="caption">
        A moderator removed your {postType} of {date} {REMOVAL_REASONS[post.removalReason]}.
      </AppText>
      <IconButton
        label="Clear this notice"
        Icon={XIcon}
        variant="plain"
        disabled={isOffline || deletion.isPending}
        onPress={() => deletion.run({ id: post.id })}
      />
    </Row>
  );
}

export function RemovalNotices() {
  const userId = useSelector(selectUserId);
  const isEnabled = useHasBeenFocused();
  const postsByType = {
    pulse: useLiveQuery(queries.getRemovedPulses({ userId }), isEnabled),
    reply: useLiveQuery(queries.getRemovedReplies({ userId }), isEnabled),
  };
  return Object.entries(postsByType).flatMap(([postType, posts = []]) =>
    posts.map((post) => <RemovalNotice key={post.id} postType={postType} post={post} />),
  );
}
