import type { Query } from "firebase-admin/firestore";
import { getLatestBirthDate } from "../../../domain/ages";
import { getLocalDate } from "../../../domain/calendar";
import { MAX_AGE, MIN_AGE } from "../../../domain/limits";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";
import { getMatchingAge, type MatchableProfile } from "./eligibility";
import { getFilterBox } from "./grid";
import { listViewerPartitions, type PoolProfile } from "./poolEntry";

/** The pool entries whose `field` is above `after` and at most `until`. */
export interface KeyRange {
  field: "drawKey" | "changeKey";
  after: number;
  until: number;
  /** Narrows the range to later birth dates. */
  bornAfter?: string;
}

/**
 * Selects the profiles in `range` that meet the mutual preferences, except that distance limits
 * are boxes instead of circles. Firestore evaluates every filter in the index. The query uses all
 * of the 10 range fields that Firestore allows.
 */
export function buildPoolQuery(
  { firestore, collections, clock }: Dependencies,
  viewer: MatchableProfile,
  range: KeyRange,
): Query<PoolProfile> {
  const { position, ageMin, ageMax } = viewer;
  const today = getLocalDate(clock.now(), "UTC");
  const age = getMatchingAge(viewer, clock.now());
  const box = getFilterBox(position, viewer.maxDistanceKm);
  const latestOverageBirthDate = ageMax === MAX_AGE ? "" : getLatestBirthDate(ageMax + 1, today);
  return getCollection<PoolProfile>(firestore, collections.profiles.path)
    .where("pool.partitions", "array-contains-any", listViewerPartitions(viewer))
    .where("ageMax", ">=", age)
    .where("ageMin", "<=", age)
    .where("birthDate", ">", range.bornAfter ?? latestOverageBirthDate)
    .where("birthDate", "<=", ageMin === MIN_AGE ? today : getLatestBirthDate(ageMin, today))
    .where("pool.east", ">=", position.lng)
    .where("pool.north", ">=", position.lat)
    .where("pool.south", "<=", position.lat)
    .where("pool.west", "<=", position.lng)
    .where("position.lat", ">=", box.south)
    .where("position.lat", "<=", box.north)
    .where("position.lng", ">=", box.west)
    .where("position.lng", "<=", box.east)
    .orderBy(`pool.${range.field}` as const)
    .startAfter(range.after)
    .endAt(range.until);
}
