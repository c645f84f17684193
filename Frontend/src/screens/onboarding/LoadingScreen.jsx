import { TitleHeader } from '../../components/common/Headers';
import { LoadingState } from '../../components/common/Placeholders';
import { ScrollScreen } from '../../components/common/Screen';
import { HelpButton } from '../../components/safety/HelpButton';

/** Shown between signing in and the arrival of the member's record. */
export function LoadingScreen() {
  return (
    <ScrollScreen
      header={<TitleHeader title="Glowworm" subtitle="Signing you in" />}
      footer={<HelpButton />}
    >
      <LoadingState />
    </ScrollScreen>
  );
}
