import { useSelector } from 'react-redux';
import { StackHeader } from '../../components/common/Headers';
import { IconButton } from '../../components/common/IconButton';
import { CheckCheckIcon } from '../../components/common/icons';
import { LiveList } from '../../components/common/LiveList';
import { EmptyState } from '../../components/common/Placeholders';
import { Screen } from '../../components/common/Screen';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useNotifications } from '../../hooks/useNotifications';
import { selectIsOffline } from '../../store/selectors';

export function NotificationsScreen() {
  const { list, markRead } = useNotifications();
  const isOffline = useSelector(selectIsOffline);

  const markAllButton = list.items.some(({ read }) => !read) && (
    <IconButton
      label="Mark these as read"
      Icon={CheckCheckIcon}
      disabled={isOffline || markRead.isPending}
      onPress={markRead.run}
    />
  );

  return (
    <Screen header={<StackHeader title="Notifications" action={markAllButton} />}>
      <LiveList
        list={list}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        emptyState={
          <EmptyState
            title="No replies yet"
            message="When someone replies to one of your pulses, it shows here. Nothing else ever does."
          />
        }
        endMessage="That is every reply to your pulses."
      />
    </Screen>
  );
}
