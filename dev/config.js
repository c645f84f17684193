// Imported by the app's dev entry as well, so it must not use Node APIs.

export const PROJECT_ID = 'demo-glowworm';
export const REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';
export const CONTACT_EMAIL = 'hello@glowworm.test';
export const TEST_LOGINS = { member: 'member@glowworm.test', moderator: 'moderator@glowworm.test' };

export const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  console: 8025,
  // The Firebase CLI opens these for itself.
  hub: 4400,
  logging: 4500,
  firestoreWebsocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

/** Tests shift every port, so that they can run beside `npm run dev`. */
export function getPorts(portOffset) {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}

export function getFunctionUrl(ports, functionName) {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${REGION}/${functionName}`;
}
