import { geohashForLocation } from "geofire-common";
import { roundCoordinates } from "../../../domain/coordinates";
import { DaylitError } from "../../../domain/errors";
import { MAX_MOVES_PER_DAY } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/time";
import { lockUser } from "../authorization";
import { getTimestamp } from "../dependencies";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import type { Handler } from "../serverModule";
import { readProfiles } from "./readProfiles";
import { writeProfile } from "./writeProfile";

const GEOHASH_LENGTH = 5;

/** Limits how often a member can move to trilaterate someone from distance bands. */
const MOVE_LIMIT: RateLimit = {
  name: "moves",
  maxCount: MAX_MOVES_PER_DAY,
  windowMs: DAY_MS,
  errorCode: "too_many_moves",
};

export const saveLocation: Handler<"saveLocation"> = (dependencies, caller, input) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const { collections, clock } = dependencies;
    const position = roundCoordinates(input);
    const reference = collections.locations.doc(caller.id);

    const user = await lockUser(dependencies, transaction, caller.id);
    const profiles = await readProfiles(dependencies, transaction, user);
    if (profiles.length === 0) throw new DaylitError("profile_missing");

    const previous = (await transaction.get(reference)).data();
    if (previous && (previous.lat !== position.lat || previous.lng !== position.lng)) {
      const countMove = await prepareRateLimit(dependencies, transaction, MOVE_LIMIT, user.id);
      countMove();
    }

    transaction.set(reference, {
      userId: user.id,
      ...position,
      geohash5: geohashForLocation([position.lat, position.lng], GEOHASH_LENGTH),
      source: input.source,
      updatedAt: getTimestamp(clock),
    });
    transaction.update(collections.users.doc(user.id), { hasLocation: true });
    for (const profile of profiles) {
      writeProfile(dependencies, transaction, user, { ...profile, position });
    }
  });
