import { DAILY_LIMITS } from '@glowworm/domain/limits';
import { useDailyRemaining } from '../../hooks/useDailyRemaining';
import { AppText } from '../common/AppText';
import { Dot } from '../common/Dot';
import { Row } from '../common/Layout';

export function PulseAllowance() {
  const remaining = useDailyRemaining('pulses');
  return (
    <Row wraps>
      <AppText variant="caption">
        Pulses left today: {remaining}/{DAILY_LIMITS.pulses}
      </AppText>
      <Row gap="xs">
        {Array.from({ length: DAILY_LIMITS.pulses }, (_, index) => (
          <Dot key={index} isActive={index < remaining} />
        ))}
      </Row>
    </Row>
  );
}
