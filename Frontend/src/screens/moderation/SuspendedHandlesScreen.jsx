import { isPermanentSuspension, isSuspended } from '@glowworm/domain/moderation';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { StackHeader } from '../../components/common/Headers';
import { LiveList } from '../../components/common/LiveList';
import { EmptyState } from '../../components/common/Placeholders';
import { Screen } from '../../components/common/Screen';
import { HandleRow } from '../../components/safety/HandleRow';
import { useCallable } from '../../hooks/useAction';
import { useLiveList } from '../../hooks/useLiveList';
import { useNow } from '../../hooks/useNow';
import { queries } from '../../services/queries';
import { selectHandle, selectTimezone } from '../../store/selectors';
import { formatDate } from '../../utils/format';

function SuspendedHandle({ handle, until }) {
  const timezone = useSelector(selectTimezone);
  const isOwnHandle = useSelector(selectHandle) === handle;
  const lift = useCallable('setSuspension', { successMessage: `${handle} can write again.` });
  return (
    <HandleRow
      handle={handle}
      detail={isPermanentSuspension(until) ? 'Permanent' : `Until ${formatDate(until, timezone)}`}
      label="Lift"
      disabled={isOwnHandle}
      isBusy={lift.isPending}
      onPress={() => lift.run({ handle, term: 'none' })}
    />
  );
}

export function SuspendedHandlesScreen() {
  const now = useNow();
  const filterItem = useCallback(({ until }) => isSuspended(until, now), [now]);
  const list = useLiveList(queries.getSuspensions(), { filterItem });
  return (
    <Screen header={<StackHeader title="Suspended handles" />}>
      <LiveList
        list={list}
        renderItem={({ item }) => <SuspendedHandle handle={item.handle} until={item.until} />}
        emptyState={
          <EmptyState
            title="Nobody is suspended"
            message="You can suspend a handle from the moderation queue."
          />
        }
        endMessage="A 7-day suspension ends by itself."
      />
    </Screen>
  );
}
