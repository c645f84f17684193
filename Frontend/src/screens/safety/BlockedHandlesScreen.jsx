import { StackHeader } from '../../components/common/Headers';
import { LiveList } from '../../components/common/LiveList';
import { EmptyState } from '../../components/common/Placeholders';
import { Screen } from '../../components/common/Screen';
import { HandleRow } from '../../components/safety/HandleRow';
import { useCallable } from '../../hooks/useAction';
import { useBlocks } from '../../hooks/useBlocks';

function BlockedHandle({ handle }) {
  const unblock = useCallable('setBlock', { successMessage: `${handle} is unblocked.` });
  return (
    <HandleRow
      handle={handle}
      label="Unblock"
      isBusy={unblock.isPending}
      onPress={() => unblock.run({ handle, blocked: false })}
    />
  );
}

export function BlockedHandlesScreen() {
  const blocks = useBlocks();
  const items = [...(blocks ?? [])].sort((a, b) => b.createdAt - a.createdAt);
  return (
    <Screen header={<StackHeader title="Blocked handles" />}>
      <LiveList
        list={{ items, isComplete: Boolean(blocks) }}
        renderItem={({ item }) => <BlockedHandle handle={item.blockedHandle} />}
        emptyState={
          <EmptyState
            title="Nobody is blocked"
            message="You can block a handle from the options of any pulse or reply."
          />
        }
        endMessage="Only you can see this list."
      />
    </Screen>
  );
}
