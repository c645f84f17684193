import { useReaction } from '../../hooks/useReaction';
import { useWriteAccess } from '../../hooks/useWriteAccess';
import { colors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FeelingPicker } from '../common/Feelings';
import { Byline } from './Byline';
import { OptionsButton } from './OptionsButton';
import { PostText } from './PostText';

function Reactions({ pulse }) {
  const { feeling, counts, isOwnPulse, toggleReaction } = useReaction(pulse);
  const { canWrite } = useWriteAccess();
  return (
    <>
      <FeelingPicker
        counts={counts}
        selectedFeeling={feeling}
        onSelect={toggleReaction}
        disabled={isOwnPulse || !canWrite}
        isDimmed={!canWrite}
      />
      {isOwnPulse && <AppText variant="caption">What others felt about your pulse.</AppText>}
    </>
  );
}

export function PulseDetailCard({ pulse, onOpenOptions }) {
  return (
    <Card edgeColor={colors.glow} gap="md">
      <Byline handle={pulse.authorHandle} createdAt={pulse.createdAt} />
      <PostText post={pulse} variant="heading" />
      <Reactions pulse={pulse} />
      <OptionsButton postType="pulse" post={pulse} onOpen={onOpenOptions} />
    </Card>
  );
}
