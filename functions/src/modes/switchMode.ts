import { DaylitError } from "../../../domain/errors";
import { getCooldownEndMs } from "../../../domain/modes";
import { lockUser } from "../authorization";
import { getTimestamp } from "../dependencies";
import { prepareAvailabilityChange } from "../matches/prepareAvailabilityChange";
import { buildEmptyProfile } from "../profiles/buildEmptyProfile";
import { readActiveProfile } from "../profiles/readProfiles";
import { writeProfile } from "../profiles/writeProfile";
import type { Handler } from "../serverModule";

export const switchMode: Handler<"switchMode"> = (dependencies, caller, { mode }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const { clock } = dependencies;
    const user = await lockUser(dependencies, transaction, caller.id);
    // A retry after a lost response succeeds instead of hitting the cooldown that it started.
    if (user.activeMode === mode) return;
    if (user.lastModeSwitchAt && clock.now() < getCooldownEndMs(user.lastModeSwitchAt)) {
      throw new DaylitError("switch_cooldown");
    }

    const { position } = await readActiveProfile(dependencies, user, transaction);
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
