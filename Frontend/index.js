import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './App';
import { phoneParts } from './src/config/phoneParts';
import { readSettings } from './src/config/settings';
import { initializeFirebase } from './src/services/firebase';

function createParts() {
  const settings = readSettings(Platform.OS);
  const firebase = initializeFirebase(settings, phoneParts.authPersistence);
  return { ...phoneParts, settings, firebase, pushChannel: null };
}

registerRootComponent(createApp(createParts));
