import { DaylitError } from "../../../domain/errors";
import { getCooldownEndMs } from "../../../domain/modes";
import { lockUser, requireActiveProfileId } from "../authorization";
import { getTimestamp } from "../dependencies";
import { prepareAvailabilityChange } from "../matches/prepareAvailabilityChange";
import { buildEmptyProfile } from "../profiles/buildEmptyProfile";
import { writeProfile } from "../profiles/writeProfile";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";

export const switchMode: Handler<"switchMode"> = (dependencies, caller, { mode }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const { collections, clock } = dependencies;
    const user = await lockUser(dependencies, transaction, caller.id);
    // A retry after a lost response succeeds instead of hitting the cooldown that it started.
    if (user.activeMode === mode) return;
    if (user.lastModeSwitchAt && clock.now() < getCooldownEndMs(user.lastModeSwitchAt)) {
      throw new DaylitError("switch_cooldown");
    }

    const currentReference = collections.profiles.doc(requireActiveProfileId(user));
    const { position } = requireData(await transaction.get(currentReference), "profile_missing");
    const emptyProfile = buildEmptyProfile(user, mode, position);
    const profileId = user.profileIds[mode] ?? emptyProfile.id;
    const changes = {
      activeMode: mode,
      activeProfileId: profileId,
      profileIds: { ...user.profileIds, [mode]: profileId },
      lastModeSwitchAt: getTimestamp(clock),
    };
    const applyChanges = await prepareAvailabilityChange(dependencies, transaction, user, changes);

    applyChanges();
    if (profileId === emptyProfile.id) {
      writeProfile(dependencies, transaction, { ...user, ...changes }, emptyProfile);
    }
  });
