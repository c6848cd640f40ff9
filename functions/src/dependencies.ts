import type { App } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, Timestamp, type Firestore } from "firebase-admin/firestore";
import { createCollections, type Collections } from "./collections";
import type { Clock, ServerAdapters } from "./interfaces";

export interface Dependencies extends ServerAdapters {
  auth: Auth;
  firestore: Firestore;
  collections: Collections;
}

export function createDependencies(app: App, adapters: ServerAdapters): Dependencies {
  const firestore = getFirestore(app);
  return { ...adapters, auth: getAuth(app), firestore, collections: createCollections(firestore) };
}

/** Returns the time of `clock` plus `offsetMs` as a Firestore timestamp. */
export function getTimestamp(clock: Clock, offsetMs = 0): Timestamp {
  return Timestamp.fromMillis(clock.now() + offsetMs);
}
