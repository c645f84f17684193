import { createApp } from '@glowworm/frontend/App';
import { initializeFirebase } from '@glowworm/frontend/src/services/firebase';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { CONTACT_EMAIL, DEFAULT_PORTS, getPorts, PROJECT_ID, REGION } from '../config';
import { createLocalPushChannel } from './localPushChannel';

const { parts, serverUrl, pushPresenter } =
  Platform.OS === 'web' ? require('./browserPlatform') : require('./phonePlatform');

const settings = {
  firebaseOptions: { apiKey: 'emulator', projectId: PROJECT_ID },
  functionsRegion: REGION,
  contactEmail: CONTACT_EMAIL,
  isMapAvailable: true,
};

// The emulators run on the machine that served the app, at the same port offset.
const { hostname } = serverUrl;
const ports = getPorts(Number(serverUrl.port) - DEFAULT_PORTS.app);
const firebase = initializeFirebase(settings, parts.authPersistence);
connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.db, hostname, ports.firestore);
connectFunctionsEmulator(firebase.functions, hostname, ports.functions);

const pushChannel = createLocalPushChannel(firebase, pushPresenter);
registerRootComponent(createApp(() => ({ ...parts, settings, firebase, pushChannel })));
