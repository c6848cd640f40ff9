import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { buildEmptyProfile } from "./buildEmptyProfile";
import { readProfiles } from "./readProfiles";
import { writeProfile } from "./writeProfile";

/** Sets the mode during onboarding. Without a location no profile was visible, so no cooldown starts. */
export const chooseMode: Handler<"chooseMode"> = (dependencies, caller, { mode }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    if (user.activeMode === mode) return;
    if (user.hasLocation) throw new DaylitError("mode_already_chosen");

    const profiles = await readProfiles(dependencies, transaction, user);
    const profile =
      profiles.find((existing) => existing.mode === mode) ?? buildEmptyProfile(user, mode, null);
    const updatedUser = {
      ...user,
      activeMode: mode,
      activeProfileId: profile.id,
      profileIds: { ...user.profileIds, [mode]: profile.id },
    };
    transaction.set(dependencies.collections.users.doc(user.id), updatedUser);
    writeProfile(dependencies, transaction, updatedUser, profile);
  });
