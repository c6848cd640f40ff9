import { distanceBetween } from "geofire-common";
import { getDistanceBand, type DistanceBand } from "../../../domain/bands";
import type { Coordinates } from "../../../domain/coordinates";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { Gender } from "../../../domain/genders";
import { MAX_AGE } from "../../../domain/limits";
import { getPublicAge } from "../profiles/buildCard";

/** A profile with every field that eligibility compares. */
export interface MatchableProfile extends ProfileDocument {
  gender: Gender;
  position: Coordinates;
}

export function isMatchable(profile: ProfileDocument | undefined): profile is MatchableProfile {
  return profile !== undefined && profile.gender !== null && profile.position !== null;
}

export function isVisible(profile: ProfileDocument | undefined): profile is MatchableProfile {
  return isMatchable(profile) && profile.visible;
}

/** Returns the great-circle distance between the rounded positions of two profiles. */
function getDistanceKm(
  { position: from }: MatchableProfile,
  { position: to }: MatchableProfile,
): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function getBandBetween(profile: MatchableProfile, other: MatchableProfile): DistanceBand {
  return getDistanceBand(getDistanceKm(profile, other));
}

/** Returns the age that preferences are compared with. An `ageMax` of 99 includes anyone older. */
export function getMatchingAge(profile: ProfileDocument, nowMs: number): number {
  return Math.min(MAX_AGE, getPublicAge(profile.birthDate, nowMs));
}

function meetsPreferences(seeker: MatchableProfile, other: MatchableProfile, nowMs: number) {
  const age = getMatchingAge(other, nowMs);
  return (
    seeker.interestedIn.includes(other.gender) &&
    age >= seeker.ageMin &&
    age <= seeker.ageMax &&
    getDistanceKm(seeker, other) <= seeker.maxDistanceKm
  );
}

/** True if each profile is within the other's gender, age and distance preferences. */
export function meetsMutualPreferences(
  profile: MatchableProfile,
  other: MatchableProfile,
  nowMs: number,
): boolean {
  return meetsPreferences(profile, other, nowMs) && meetsPreferences(other, profile, nowMs);
}

/** True if `candidate`, who shares the viewer's mode, can be drawn unless answered or blocked. */
export function isEligible(
  viewer: MatchableProfile,
  candidate: MatchableProfile,
  nowMs: number,
): boolean {
  return candidate.visible && meetsMutualPreferences(viewer, candidate, nowMs);
}
