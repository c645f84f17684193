import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { HelpButton } from './HelpButton';

export function LimitNotice() {
  return (
    <Column>
      <AppText isCentered>You have reached the limit until midnight.</AppText>
      <HelpButton />
    </Column>
  );
}
