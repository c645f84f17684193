import { useServices } from '../../context/ServicesContext';
import { useFeelingDrop } from '../../hooks/useFeelingDrop';
import { useWriteAccess } from '../../hooks/useWriteAccess';
import { colors } from '../../utils/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FeelingPicker } from '../common/Feelings';
import { Aside } from '../common/Placeholders';
import { Sheet } from '../common/Sheet';
import { SuspensionNotice } from '../safety/SuspensionNotice';

const VISIBILITY_NOTE =
  'Your tile shows only once three different people have dropped a feeling on it, and the map catches up once a minute.';

const STEP_COPY = {
  choosing: {
    title: 'How is it where you are?',
    message: 'Only a tile of about 5 km is sent. Your position stays on this phone.',
  },
  denied: {
    title: 'Location is off',
    message:
      'To drop a feeling, Glowworm needs your approximate location, just to find your 5 km tile. You can look at the map without it.',
  },
  noPosition: {
    title: 'We could not find your tile',
    message: 'Your phone gave no position. Check that location is on, then try again.',
  },
  suspended: { title: 'Not for now' },
  dropped: { title: 'Your feeling is counted', message: VISIBILITY_NOTE },
  replaced: {
    title: 'Your feeling is counted',
    message: `It replaced the one that you dropped less than an hour ago. ${VISIBILITY_NOTE}`,
  },
};

function StepControls({ drop: { step, start, submit, closeSheet }, canWrite }) {
  const { openSystemSettings } = useServices();

  function openSettings() {
    closeSheet();
    openSystemSettings();
  }

  if (step === 'suspended') return <SuspensionNotice />;
  if (step === 'denied') return <Button label="Open settings" onPress={openSettings} />;
  if (step === 'noPosition') return <Button label="Try again" onPress={start.run} />;
  if (step !== 'choosing') return <Button label="Done" onPress={closeSheet} />;
  return (
    <>
      <FeelingPicker onSelect={submit.run} disabled={submit.isPending || !canWrite} />
      {submit.isPending && <Aside>Finding your tile…</Aside>}
    </>
  );
}

export function DropControl() {
  const drop = useFeelingDrop();
  const { canWrite } = useWriteAccess();
  const { title, message } = STEP_COPY[drop.step] ?? {};
  return (
    <>
      <Button
        label="Drop a feeling"
        needsConnection
        isBusy={drop.start.isPending || drop.submit.isPending}
        onPress={drop.start.run}
      />
      {drop.step && (
        <Sheet title={title} onClose={drop.closeSheet}>
          {message && <AppText color={colors.soft}>{message}</AppText>}
          <StepControls drop={drop} canWrite={canWrite} />
        </Sheet>
      )}
    </>
  );
}
