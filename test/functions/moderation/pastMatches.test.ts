import { describe, expect } from "vitest";
import { MINUTE_MS } from "../../../domain/time";
import { editProfile, switchToHookups } from "../../support/matchingActions";
import { fileReport, sanctionMember } from "../../support/moderation";
import { test } from "./fixtures";

describe("listPastMatches", () => {
  const MATCH_LOSSES = {
    "mode switch": ({ backend, reported }) => switchToHookups(backend, reported),
    unmatch: ({ backend, reported, matchId }) => backend.callAs(reported, "unmatch", { matchId }),
    block: ({ backend, reported, reporter }) =>
      backend.callAs(reported, "block", { profileId: reporter.profileId }),
    hold: ({ backend, reporter, reported }) =>
      fileReport(backend, reporter, reported, { reason: "underage" }),
    ban: ({ backend, reported }) => sanctionMember(backend, reported, { action: "ban" }),
  };

  test.for(Object.keys(MATCH_LOSSES))(
    "returns only the name and time of the match after: %s",
    async (cause, { backend, reporter, reported, matchId }) => {
      const matchedAtMs = backend.clock.now();
      backend.clock.advanceTime(MINUTE_MS);
      await editProfile(backend, reported, { displayName: "Renamed" });
      await MATCH_LOSSES[cause]({ backend, reporter, reported, matchId });

      expect(await backend.callAs(reporter, "listPastMatches")).toEqual([
        { profileId: reported.profileId, displayName: "Theo", matchedAtMs },
      ]);
    },
  );

  test("omits an active match", async ({ backend, reporter, reported }) => {
    await backend.createMatch(reporter, reported);
    expect(await backend.callAs(reporter, "listPastMatches")).toEqual([]);
  });
});
