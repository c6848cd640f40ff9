import { onAuthStateChanged, signOut } from "firebase/auth";
import { collection, query, where } from "firebase/firestore";
import type { ProfileDocument } from "../domain/documents/profile";
import type { UserDocument } from "../domain/documents/user";
import type { Subscribe } from "../types/subscription";
import type { Backend } from "./backend";
import { watchDocument, watchQuery } from "./listeners";

export interface Account {
  user: UserDocument;
  /** The profile of the active mode, or null before a mode is chosen. */
  profile: ProfileDocument | null;
}

export function watchUserId({ auth }: Backend): Subscribe<string | null> {
  return ({ onValue }) => onAuthStateChanged(auth, (user) => onValue(user?.uid ?? null));
}

/**
 * Emits the user together with its active profile, or null once it is deleted. Querying the
 * profiles by owner lets both listeners start in one round trip.
 */
export function watchAccount(backend: Backend, userId: string): Subscribe<Account | null> {
  const subscribeToUser = watchDocument<UserDocument>(backend, `users/${userId}`);
  const subscribeToProfiles = watchQuery<ProfileDocument>(
    query(collection(backend.firestore, "profiles"), where("userId", "==", userId)),
  );

  return ({ onValue, onError }) => {
    let user: UserDocument | null | undefined;
    let profiles: ProfileDocument[] = [];

    function emitAccount() {
      if (user === undefined) return;
      if (user === null || user.status === "deleted") return onValue(null);
      const { activeProfileId } = user;
      const profile = profiles.find(({ id }) => id === activeProfileId) ?? null;
      if (profile !== null || activeProfileId === null) onValue({ user, profile });
    }

    function handleUser(value: UserDocument | null) {
      user = value;
      emitAccount();
    }

    function handleProfiles(value: ProfileDocument[]) {
      profiles = value;
      emitAccount();
    }

    const unsubscribeUser = subscribeToUser({ onValue: handleUser, onError });
    const unsubscribeProfiles = subscribeToProfiles({ onValue: handleProfiles, onError });
    return () => {
      unsubscribeUser();
      unsubscribeProfiles();
    };
  };
}

export function endAuthSession({ auth }: Backend): Promise<void> {
  return signOut(auth);
}
