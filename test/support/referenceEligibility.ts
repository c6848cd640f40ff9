// An independent statement of the eligibility rules, which shares no code with the server.

const EARTH_RADIUS_KM = 6371;

function convertToUnitVector({ lat, lng }) {
  const [latRadians, lngRadians] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [
    Math.cos(latRadians) * Math.cos(lngRadians),
    Math.cos(latRadians) * Math.sin(lngRadians),
    Math.sin(latRadians),
  ];
}

function computeDistanceKm(from, to) {
  const [first, second] = [from, to].map(convertToUnitVector);
  const chordLength = Math.hypot(...first.map((value, axis) => value - second[axis]));
  return 2 * EARTH_RADIUS_KM * Math.asin(chordLength / 2);
}

function computeAge(birthDate, nowMs) {
  const parseDigits = (date) => Number(date.slice(0, 10).replaceAll("-", ""));
  return Math.floor((parseDigits(new Date(nowMs).toISOString()) - parseDigits(birthDate)) / 10_000);
}

function acceptsMember(seeker, other, nowMs) {
  if (!seeker.interestedIn.includes(other.gender)) return false;
  if (computeDistanceKm(seeker.position, other.position) > seeker.maxDistanceKm) return false;
  const age = computeAge(other.birthDate, nowMs);
  return seeker.ageMin <= age && age <= seeker.ageMax;
}

/** Returns the `members` who are eligible for `viewer` by mode and mutual preferences. */
export function listEligibleMembers(viewer, members, nowMs) {
  return members.filter(
    (member) =>
      member.userId !== viewer.userId &&
      member.mode === viewer.mode &&
      acceptsMember(viewer, member, nowMs) &&
      acceptsMember(member, viewer, nowMs),
  );
}
