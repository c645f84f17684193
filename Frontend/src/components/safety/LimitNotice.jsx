import { DAILY_LIMIT_MESSAGE } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { HelpButton } from './HelpButton';

export function LimitNotice() {
  return (
    <Column>
      <AppText isCentered>{DAILY_LIMIT_MESSAGE}</AppText>
      <HelpButton />
    </Column>
  );
}
