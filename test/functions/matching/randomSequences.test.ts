import { expect } from "vitest";
import { getOtherMode } from "../../../domain/modes";
import { DAY_MS } from "../../../domain/time";
import { test } from "../../support/backendTest";
import { insertEligibleMembers, switchToVisibleProfile } from "../../support/insertMembers";
import {
  callOnProfile,
  countUnansweredNudges,
  getOutcome,
  listProfileIds,
  openDiscover,
  switchMode,
} from "../../support/matchingActions";
import { createRandom } from "../../support/random";
import { MatchingModel } from "./MatchingModel";

// Few enough members that a batch holds every candidate, so that the model can predict it.
const MEMBER_COUNT = 7;
const STEP_COUNT = 90;

function sortProfileIds(items) {
  return listProfileIds(items).sort();
}

/** Opens Discover, compares it with the model, and keeps the cards as the app would. */
async function visitDiscover({ backend, model, screens }, actor) {
  const { cards, allowance } = await openDiscover(backend, actor);
  const nudgers = model.listNudgers(actor);
  expect(sortProfileIds(cards)).toEqual(sortProfileIds(model.listCandidates(actor)));
  expect(sortProfileIds(cards.slice(0, nudgers.length))).toEqual(sortProfileIds(nudgers));
  expect(allowance.remainingCount).toBe(model.countRemainingNudges(actor));
  screens.set(actor, model.listCandidates(actor));
}

/** Returns the unanswered cards on the screen of `actor`, which may be out of date. */
async function listScreenCards(run, actor) {
  if (!run.screens.has(actor)) await visitDiscover(run, actor);
  const cards = run.screens.get(actor).filter((card) => !run.model.hasAnswered(actor, card));
  return run.random.shuffleItems(cards);
}

async function nudgeCards(run, actor) {
  const cards = await listScreenCards(run, actor);
  for (const card of cards.slice(0, run.random.pickItem([1, 2, 6]))) {
    const outcome = await getOutcome(callOnProfile(run.backend, actor, "nudge", card));
    expect(outcome).toBe(run.model.applyNudge(actor, card));
    run.coverage.add(outcome);
  }
}

async function passCard(run, actor) {
  const [card] = await listScreenCards(run, actor);
  if (!card) return;
  await callOnProfile(run.backend, actor, "pass", card);
  run.model.passes.push({ from: actor, to: card });
}

async function changeMode({ backend, model }, actor) {
  const mode = getOtherMode(actor.mode);
  if (model.canSwitch(actor)) {
    model.applySwitch(actor, await switchToVisibleProfile(backend, actor, mode));
  } else {
    await expect(switchMode(backend, actor, mode)).rejects.toThrow("switch_cooldown");
  }
}

async function blockProfile({ backend, model, random }, actor) {
  const target = random.pickItem(model.profiles.filter(({ userId }) => userId !== actor.userId));
  await callOnProfile(backend, actor, "block", target);
  model.applyBlock(actor, target);
}

async function unblockProfile({ backend, model, random }) {
  const block = random.pickItem(model.blocks);
  if (!block) return;
  await callOnProfile(backend, block.from, "unblock", block.to);
  model.applyUnblock(block.from, block.to);
}

async function endMatch({ backend, model, random }) {
  const match = random.pickItem(model.matches);
  if (!match) return;
  await backend.callAs(random.pickItem([match.from, match.to]), "unmatch", { matchId: match.id });
  match.wasUnmatched = true;
}

function advanceDays({ backend, random, screens }) {
  backend.clock.advanceTime(random.nextInteger(1, 8) * DAY_MS);
  screens.clear();
}

const STEP_WEIGHTS = [
  [nudgeCards, 30],
  [visitDiscover, 20],
  [passCard, 8],
  [changeMode, 12],
  [blockProfile, 8],
  [unblockProfile, 10],
  [endMatch, 4],
  [advanceDays, 8],
];

async function assertInvariants({ backend, model, coverage }, actor) {
  const [matches, visibleProfiles, nudgeCount] = await Promise.all([
    backend.collections.matches.get(),
    backend.collections.profiles.where("visible", "==", true).select().get(),
    countUnansweredNudges(backend, actor),
  ]);
  expect(visibleProfiles.docs.map(({ id }) => id)).toEqual(sortProfileIds(model.activeProfiles));
  expect(nudgeCount).toBe(model.listNudgers(actor).length);
  expect(matches.docs.map(({ id }) => id)).toEqual(model.matches.map(({ id }) => id).sort());

  for (const expected of model.matches) {
    const stored = matches.docs.find(({ id }) => id === expected.id).data();
    expect(stored.state).toBe(model.getMatchState(expected));
    expect(stored.viewerProfileIds).toEqual(stored.state === "active" ? stored.profileIds : []);
    coverage.add(stored.state);
  }
}

test.for([2, 3])(
  "the handlers agree with the model after each step of sequence %i",
  async (seed, { backend }) => {
    const random = createRandom(seed);
    const model = new MatchingModel(
      backend.clock,
      await insertEligibleMembers(backend, MEMBER_COUNT),
    );
    const run = { backend, model, random, screens: new Map(), coverage: new Set() };

    for (let index = 0; index < STEP_COUNT; index++) {
      const runStep = random.pickWeighted(STEP_WEIGHTS);
      await runStep(run, random.pickItem(model.activeProfiles));
      await assertInvariants(run, random.pickItem(model.activeProfiles));
    }

    const expectedCoverage = [
      "ok",
      "limit_reached",
      "profile_unavailable",
      "active",
      "paused",
      "ended",
    ];
    expect(run.coverage).toEqual(new Set(expectedCoverage));
  },
);
