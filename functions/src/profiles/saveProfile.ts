import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { writeProfile } from "./writeProfile";

export const saveProfile: Handler<"saveProfile"> = (dependencies, caller, { profileId, details }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    if (profileId !== user.activeProfileId) throw new DaylitError("profile_missing");

    const reference = dependencies.collections.profiles.doc(profileId);
    const profile = requireData(await transaction.get(reference), "profile_missing");
    writeProfile(dependencies, transaction, user, { ...profile, ...details, isComplete: true });
  });
