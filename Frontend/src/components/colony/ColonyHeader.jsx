import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useHasUnreadNotifications } from '../../hooks/useNotifications';
import { TitleHeader } from '../common/Headers';
import { IconButton } from '../common/IconButton';
import { BellIcon } from '../common/icons';
import { PulseAllowance } from './PulseAllowance';

export const ColonyHeader = memo(function ColonyHeader() {
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotifications();
  const bell = (
    <IconButton
      label={hasUnread ? 'Notifications, some unread' : 'Notifications'}
      Icon={BellIcon}
      hasDot={hasUnread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  return (
    <TitleHeader title="Colony" action={bell}>
      <PulseAllowance />
    </TitleHeader>
  );
});
