import { useSelector } from 'react-redux';
import { queries } from '../services/queries';
import { selectIsModerator } from '../store/selectors';
import { useLiveQuery } from './useLiveData';

export function useHasOpenReports() {
  const isModerator = useSelector(selectIsModerator);
  const queueItems = useLiveQuery(queries.getModerationQueue({ limit: 1 }), isModerator);
  return isModerator && queueItems?.length > 0;
}
