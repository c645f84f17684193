import { accessDenied, dataReceived, pageReceived } from './slices/cacheSlice';
import { listenerStallChanged } from './slices/deviceSlice';

/** A thunk that feeds one listener's results into the cache. Returns its unsubscribe function. */
export function openSubscription(request) {
  const { key, path, isPage } = request;
  return (dispatch, getState, services) =>
    services.subscribe(request, {
      onData: (data) =>
        dispatch(
          isPage ? pageReceived({ query: request, items: data }) : dataReceived({ key, data }),
        ),
      // Rules deny a document that is hidden or deleted, whereas a denied query is a fault.
      onDenied: path ? () => dispatch(accessDenied(key)) : null,
      onStallChange: (isStalled) => dispatch(listenerStallChanged(isStalled)),
    });
}
