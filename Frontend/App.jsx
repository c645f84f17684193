import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { AppFrame } from './src/components/common/AppFrame';
import { Toast } from './src/components/common/Toast';
import { FONT_SOURCES } from './src/config/fontSources';
import { ServicesContext } from './src/context/ServicesContext';
import { useDeviceSync } from './src/hooks/useDeviceSync';
import { useSessionSync } from './src/hooks/useSessionSync';
import { useSplashDismissal } from './src/hooks/useSplashDismissal';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorScreen } from './src/screens/ErrorScreen';
import { createServices } from './src/services/createServices';
import { createStore } from './src/store/createStore';

async function createRuntime(createParts) {
  const services = createServices(createParts());
  // The app stays usable in the system's typeface if a font does not load.
  const [store] = await Promise.all([
    createStore(services),
    loadFonts(FONT_SOURCES).catch(() => {}),
  ]);
  return { services, store };
}

// A sibling of the navigator, so that its re-renders never reach the screens.
function AppEffects() {
  useDeviceSync();
  useSessionSync();
  useSplashDismissal();
  return null;
}

function AppContent({ createParts }) {
  const [runtime, setRuntime] = useState(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    createRuntime(createParts).then(setRuntime, showBoundary);
  }, [createParts, showBoundary]);

  if (!runtime) return null;
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <AppEffects />
        <RootNavigator />
        <Toast />
      </Provider>
    </ServicesContext>
  );
}

/**
 * Returns the root component. `createParts()` gives all that differs between entries:
 * `{ settings, firebase, pushChannel, DateField, MapCanvas, exportFile, openSystemSettings }`.
 */
export function createApp(createParts) {
  return function App() {
    return (
      <AppFrame>
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <AppContent createParts={createParts} />
        </ErrorBoundary>
      </AppFrame>
    );
  };
}
