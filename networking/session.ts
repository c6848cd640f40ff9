import { onAuthStateChanged, signOut } from "firebase/auth";
import type { ProfileDocument } from "../domain/documents/profile";
import type { UserDocument } from "../domain/documents/user";
import type { Subscribe } from "../types/subscription";
import type { Backend } from "./backend";
import { watchDocument } from "./watchDocument";

export interface Account {
  user: UserDocument;
  /** The profile of the active mode, or null before a mode is chosen. */
  profile: ProfileDocument | null;
}

export function watchUserId({ auth }: Backend): Subscribe<string | null> {
  return ({ onValue }) => onAuthStateChanged(auth, (user) => onValue(user?.uid ?? null));
}

/** Emits the user together with the profile that it points to, or null once it is deleted. */
export function watchAccount(backend: Backend, userId: string): Subscribe<Account | null> {
  return ({ onValue, onError }) => {
    let user: UserDocument | null = null;
    let profile: ProfileDocument | null = null;
    let unsubscribeProfile: (() => void) | undefined;

    function emitAccount() {
      if (user === null) onValue(null);
      else if (user.activeProfileId === (profile?.id ?? null)) onValue({ user, profile });
    }

    function handleProfile(value: ProfileDocument | null) {
      profile = value;
      emitAccount();
    }

    function handleUser(value: UserDocument | null) {
      const previousProfileId = user?.activeProfileId;
      user = value?.status === "deleted" ? null : value;
      if (user?.activeProfileId && user.activeProfileId !== previousProfileId) {
        const path = `profiles/${user.activeProfileId}`;
        const subscribe = watchDocument<ProfileDocument>(backend, path);
        unsubscribeProfile?.();
        unsubscribeProfile = subscribe({ onValue: handleProfile, onError });
      }
      emitAccount();
    }

    const subscribeToUser = watchDocument<UserDocument>(backend, `users/${userId}`);
    const unsubscribeUser = subscribeToUser({ onValue: handleUser, onError });
    return () => {
      unsubscribeUser();
      unsubscribeProfile?.();
    };
  };
}

export function endAuthSession({ auth }: Backend): Promise<void> {
  return signOut(auth);
}
