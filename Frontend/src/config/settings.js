export class MissingSettingsError extends Error {}

export function assertRequiredSettings() {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
  const values = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  };
  const missingNames = Object.keys(values).filter((name) => !values[name]);
  if (missingNames.length > 0) {
    throw new MissingSettingsError(`Set ${missingNames.join(', ')} in Frontend/.env and rebuild.`);
  }
}

export function readSettings(platform) {
  assertRequiredSettings();
  const mapsKeys = {
    android: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
    ios: process.env.EXPO_PUBLIC_IOS_MAPS_KEY,
  };
  return {
    firebaseOptions: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    isMapAvailable: Boolean(mapsKeys[platform]),
  };
}
