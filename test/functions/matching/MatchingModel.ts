import { getMatchId } from "../../../domain/documents/match";
import { DAY_MS } from "../../../domain/time";

const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY_MS = Date.parse("2027-01-04T00:00:00Z");

function getWeekIndex(timeMs) {
  return Math.floor((timeMs - FIRST_MONDAY_MS) / WEEK_MS);
}

function hasDirection(record, from, to) {
  return record.from.profileId === from.profileId && record.to.profileId === to.profileId;
}

function involvesUsers({ from, to }, ...profiles) {
  return profiles.every(({ userId }) => userId === from.userId || userId === to.userId);
}

/**
 * The matching rules in memory, for members in UTC who all meet each other's preferences. A
 * profile is `{ userId, profileId, mode }`, and every record is `{ from, to }` with two profiles.
 */
export class MatchingModel {
  nudges = [];
  passes = [];
  blocks = [];
  matches = [];
  switchTimes = new Map();

  constructor(clock, profiles) {
    this.clock = clock;
    this.profiles = [...profiles];
    this.activeProfiles = [...profiles];
  }

  findProfile(profileId) {
    return this.profiles.find((profile) => profile.profileId === profileId);
  }

  hasAnswered(from, to) {
    return [...this.nudges, ...this.passes].some((answer) => hasDirection(answer, from, to));
  }

  isSeparated(first, second) {
    const records = [...this.blocks, ...this.matches.filter((match) => match.wasBlocked)];
    return records.some((record) => involvesUsers(record, first, second));
  }

  listCandidates(viewer) {
    return this.activeProfiles.filter(
      (other) =>
        other !== viewer &&
        other.mode === viewer.mode &&
        !this.isSeparated(viewer, other) &&
        !this.hasAnswered(viewer, other),
    );
  }

  listNudgers(viewer) {
    return this.listCandidates(viewer).filter((sender) =>
      this.nudges.some((nudge) => hasDirection(nudge, sender, viewer) && !nudge.wasBlocked),
    );
  }

  countRemainingNudges({ userId }) {
    const weekIndex = getWeekIndex(this.clock.now());
    const spent = this.nudges.filter(
      (nudge) => nudge.from.userId === userId && nudge.weekIndex === weekIndex,
    );
    return 5 - spent.length;
  }

  getMatchState({ from, to, wasBlocked, wasUnmatched }) {
    if (wasBlocked || wasUnmatched) return "ended";
    const areBothActive = [from, to].every((profile) => this.activeProfiles.includes(profile));
    return areBothActive ? "active" : "paused";
  }

  /** Returns "ok" or the expected error code. */
  applyNudge(from, to) {
    if (this.countRemainingNudges(from) === 0) return "limit_reached";
    if (!this.listCandidates(from).includes(to)) return "profile_unavailable";
    if (this.listNudgers(from).includes(to)) {
      this.matches.push({ from, to, id: getMatchId(from.profileId, to.profileId) });
    }
    this.nudges.push({ from, to, weekIndex: getWeekIndex(this.clock.now()) });
    return "ok";
  }

  applyBlock(from, to) {
    this.blocks.push({ from, to });
    for (const record of [...this.nudges, ...this.matches]) {
      if (involvesUsers(record, from, to)) record.wasBlocked = true;
    }
  }

  applyUnblock(from, to) {
    this.blocks = this.blocks.filter(
      (block) => block.from.userId !== from.userId || block.to !== to,
    );
  }

  canSwitch({ userId }) {
    return this.clock.now() >= (this.switchTimes.get(userId) ?? 0) + WEEK_MS;
  }

  applySwitch(oldProfile, newProfile) {
    if (!this.findProfile(newProfile.profileId)) this.profiles.push(newProfile);
    const index = this.activeProfiles.indexOf(oldProfile);
    this.activeProfiles[index] = this.findProfile(newProfile.profileId);
    this.switchTimes.set(oldProfile.userId, this.clock.now());
  }
}
