import type { CollectionReference, Firestore } from "firebase-admin/firestore";
import type { CallDocument, SignalDocument } from "../../domain/documents/call";
import type { MatchDocument } from "../../domain/documents/match";
import type { MessageDocument } from "../../domain/documents/message";
import type { LocationDocument, ProfileDocument } from "../../domain/documents/profile";
import type { UserDocument } from "../../domain/documents/user";
import type { NotificationChoices } from "../../domain/notifications";
import type { PhotoDocument } from "./photos/photoDocument";

export interface PushTokenDocument {
  userId: string;
  token: string;
  platform: string;
}

export interface RateLimitDocument {
  /** The user id or keyed hash that the limit applies to. */
  subject: string;
  count: number;
  expiresAt: FirebaseFirestore.Timestamp;
}

/** Types the collection at `path`. A domain uses it for the collections that it alone writes. */
export function getCollection<Document>(firestore: Firestore, path: string) {
  return firestore.collection(path) as CollectionReference<Document>;
}

/** The collections that several domains use. */
export function createCollections(firestore: Firestore) {
  return {
    users: getCollection<UserDocument>(firestore, "users"),
    profiles: getCollection<ProfileDocument>(firestore, "profiles"),
    locations: getCollection<LocationDocument>(firestore, "locations"),
    photos: getCollection<PhotoDocument>(firestore, "photos"),
    matches: getCollection<MatchDocument>(firestore, "matches"),
    pushTokens: getCollection<PushTokenDocument>(firestore, "pushTokens"),
    notificationChoices: getCollection<NotificationChoices>(firestore, "notificationChoices"),
    rateLimits: getCollection<RateLimitDocument>(firestore, "rateLimits"),
    getMessages: (matchId: string) =>
      getCollection<MessageDocument>(firestore, `matches/${matchId}/messages`),
    getCalls: (matchId: string) =>
      getCollection<CallDocument>(firestore, `matches/${matchId}/calls`),
    getSignals: (matchId: string, callId: string) =>
      getCollection<SignalDocument>(firestore, `matches/${matchId}/calls/${callId}/signals`),
  };
}

export type Collections = ReturnType<typeof createCollections>;
