import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { tileListPreferred } from '../store/slices/preferencesSlice';

/** Chooses between the map and the list. The member's choice is remembered; a failure is not. */
export function useMapMode() {
  const dispatch = useDispatch();
  const { isMapAvailable } = useServices().settings;
  const prefersTileList = useSelector((state) => state.preferences.prefersTileList);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const isListShown = prefersTileList || hasMapFailed || !isMapAvailable;

  return {
    isMapAvailable,
    isListShown,
    hasMapFailed,
    reportMapFailure: useCallback(() => setHasMapFailed(true), []),
    toggleMode() {
      setHasMapFailed(false);
      dispatch(tileListPreferred(!isListShown));
    },
  };
}
