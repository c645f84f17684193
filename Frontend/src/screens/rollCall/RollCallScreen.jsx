import { TitleHeader } from '../../components/common/Headers';
import { Spacer } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { ClosedPhase, OpenPhase, UpcomingPhase } from '../../components/rollCall/RollCallPhases';
import { useRollCall } from '../../hooks/useRollCall';

const PHASES = { upcoming: UpcomingPhase, open: OpenPhase, closed: ClosedPhase };

function CurrentPhase() {
  const rollCall = useRollCall();
  const Phase = PHASES[rollCall.phase];
  return <Phase {...rollCall} />;
}

export function RollCallScreen() {
  return (
    <ScrollScreen
      header={<TitleHeader title="Roll Call" subtitle="Every night at 21:00, for one minute" />}
      hasBottomBar
    >
      <Spacer />
      <CurrentPhase />
      <Spacer />
    </ScrollScreen>
  );
}
