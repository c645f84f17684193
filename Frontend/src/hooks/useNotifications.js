import { MAX_NOTIFICATIONS_PER_CALL } from '@glowworm/domain/limits';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { queries } from '../services/queries';
import { selectUserId } from '../store/selectors';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveData';
import { useLiveList } from './useLiveList';

export function useHasUnreadNotifications() {
  const userId = useSelector(selectUserId);
  return useLiveQuery(queries.getUnreadNotifications({ userId }))?.length > 0;
}

export function useNotifications() {
  const { callFunction } = useServices();
  const list = useLiveList(queries.getNotifications({ userId: useSelector(selectUserId) }));

  const markRead = useAction(async () => {
    const ids = list.items.filter(({ read }) => !read).map(({ id }) => id);
    while (ids.length > 0) {
      await callFunction('markNotificationsRead', {
        ids: ids.splice(0, MAX_NOTIFICATIONS_PER_CALL),
      });
    }
  });

  return { list, markRead };
}
