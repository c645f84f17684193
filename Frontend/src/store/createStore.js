import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { loadSavedState, startPersistence } from './persistence';
import { cacheSlice } from './slices/cacheSlice';
import { deviceSlice } from './slices/deviceSlice';
import { draftsSlice } from './slices/draftsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionEnded, sessionSlice } from './slices/sessionSlice';
import { toastSlice } from './slices/toastSlice';

const combinedReducer = combineSlices(
  cacheSlice,
  deviceSlice,
  draftsSlice,
  preferencesSlice,
  sessionSlice,
  toastSlice,
);

function rootReducer(state, action) {
  const keptState = sessionEnded.match(action)
    ? { device: state.device, toast: state.toast }
    : state;
  return combinedReducer(keptState, action);
}

export async function createStore(services) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await loadSavedState(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
    devTools: false,
  });
  startPersistence(store);
  return store;
}
