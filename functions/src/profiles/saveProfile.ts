import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { readActiveProfile } from "./readProfiles";
import { writeProfile } from "./writeProfile";

export const saveProfile: Handler<"saveProfile"> = (dependencies, caller, { profileId, details }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    if (profileId !== user.activeProfileId) throw new DaylitError("profile_missing");

    const profile = await readActiveProfile(dependencies, user, transaction);
    writeProfile(dependencies, transaction, user, { ...profile, ...details, isComplete: true });
  });
