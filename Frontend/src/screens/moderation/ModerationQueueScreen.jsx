import { StackHeader } from '../../components/common/Headers';
import { LiveList } from '../../components/common/LiveList';
import { EmptyState } from '../../components/common/Placeholders';
import { Screen } from '../../components/common/Screen';
import { QueueCard } from '../../components/moderation/QueueCard';
import { useLiveList } from '../../hooks/useLiveList';
import { queries } from '../../services/queries';

export function ModerationQueueScreen() {
  const list = useLiveList(queries.getModerationQueue());
  return (
    <Screen header={<StackHeader title="Moderation queue" />}>
      <LiveList
        list={list}
        renderItem={({ item }) => <QueueCard queueItem={item} />}
        emptyState={
          <EmptyState
            title="Nothing is waiting"
            message="New reports appear here as they are made."
          />
        }
        endMessage="Nothing else is waiting."
      />
    </Screen>
  );
}
