import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "./addresses";

/** Points every SDK at the emulators and keeps it from calling the cloud metadata address. */
export const LOOPBACK_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Stops Expo from announcing itself on the local network and downloading its debugger.
  EXPO_UNSTABLE_HEADLESS: "1",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};
