import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";
import { authPersistence } from "./authPersistence";

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The address that a function's name is appended to, with no trailing slash. */
  functionsUrl: string;
}

export function createBackend(options: FirebaseOptions, functionsUrl: string): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
