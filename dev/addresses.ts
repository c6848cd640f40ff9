export const PROJECT_ID = "demo-daylit";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  app: 8081,
  desk: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
} as const;
