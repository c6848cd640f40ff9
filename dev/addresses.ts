export const PROJECT_ID = "demo-daylit";
/** The Auth emulator accepts any API key. */
export const API_KEY = "demo-api-key";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  app: 8081,
  desk: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  functionsInspector: 9339,
} as const;

/** Passkeys require a domain name, so the app is opened at localhost. */
export const APP_URL = `http://localhost:${PORTS.app}`;
export const DESK_URL = `http://${LOOPBACK_HOST}:${PORTS.desk}`;
export const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;
export const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
