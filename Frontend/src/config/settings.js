// Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
function readEnvironment() {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  };
}

export class MissingSettingsError extends Error {}

export function readSettings(platform) {
  const environment = readEnvironment();
  const missingNames = Object.keys(environment).filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new MissingSettingsError(`Set ${missingNames.join(', ')} in Frontend/.env and rebuild.`);
  }

  const mapsKeys = {
    android: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
    ios: process.env.EXPO_PUBLIC_IOS_MAPS_KEY,
  };
  return {
    firebaseOptions: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsRegion: environment.EXPO_PUBLIC_FUNCTIONS_REGION,
    contactEmail: environment.EXPO_PUBLIC_CONTACT_EMAIL,
    isMapAvailable: Boolean(mapsKeys[platform]),
  };
}
