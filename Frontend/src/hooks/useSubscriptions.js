import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCanSync } from '../store/selectors';
import { openSubscription } from '../store/subscriptions';

function closeAllExcept(unsubscribeByJson, keptJsons) {
  for (const [json, unsubscribe] of unsubscribeByJson) {
    if (keptJsons.includes(json)) continue;
    unsubscribe();
    unsubscribeByJson.delete(json);
  }
}

/**
 * Keeps one listener open per request, and none in the background. Requests are compared by value,
 * because reopening an unchanged one would be billed again.
 */
export function useSubscriptions(requests) {
  const dispatch = useDispatch();
  const canSync = useSelector(selectCanSync);
  const [unsubscribeByJson] = useState(() => new Map());
  const requestsJson = JSON.stringify(canSync ? requests : []);

  useEffect(() => {
    const jsons = JSON.parse(requestsJson).map((request) => JSON.stringify(request));
    closeAllExcept(unsubscribeByJson, jsons);
    for (const json of jsons.filter((candidate) => !unsubscribeByJson.has(candidate))) {
      unsubscribeByJson.set(json, dispatch(openSubscription(JSON.parse(json))));
    }
  }, [dispatch, requestsJson, unsubscribeByJson]);

  useEffect(() => () => closeAllExcept(unsubscribeByJson, []), [unsubscribeByJson]);
}
