import { useState } from 'react';
import { useSelector } from 'react-redux';
import { StackHeader } from '../../components/common/Headers';
import { LiveList } from '../../components/common/LiveList';
import { EmptyState } from '../../components/common/Placeholders';
import { Screen } from '../../components/common/Screen';
import { OwnPulseCard } from '../../components/me/OwnPulseCard';
import { PostOptionsSheet } from '../../components/posts/PostOptionsSheet';
import { useLiveList } from '../../hooks/useLiveList';
import { queries } from '../../services/queries';
import { selectUserId } from '../../store/selectors';

export function OwnPulsesScreen() {
  const list = useLiveList(queries.getOwnPulses({ userId: useSelector(selectUserId) }));
  const [optionsTarget, setOptionsTarget] = useState(null);
  return (
    <Screen header={<StackHeader title="Your pulses" />}>
      <LiveList
        list={list}
        renderItem={({ item }) => <OwnPulseCard pulse={item} onOpenOptions={setOptionsTarget} />}
        emptyState={<EmptyState title="No pulses" message="What you send will be kept here." />}
        endMessage="That is all of them."
      />
      {optionsTarget && <PostOptionsSheet target={optionsTarget} onChange={setOptionsTarget} />}
    </Screen>
  );
}
