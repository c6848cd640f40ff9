import express, { type RequestHandler, type Router } from "express";
import * as z from "zod";
import { idSchema } from "../../domain/contract/fields";
import type { Dependencies } from "../../functions/src/dependencies";
import { isVisible, type MatchableProfile } from "../../functions/src/discovery/eligibility";
import { moveSamplesNear } from "../samples/moveSamplesNear";
import { sendSampleNudges } from "../samples/sendSampleNudges";
import { checkerModeSchema, writeCheckerMode } from "../server/configurableChecker";
import type { StatePaths } from "../server/statePaths";

/** Each action takes `{ value }` and answers with the `{ message }` that the page shows. */
export function createActionRouter(dependencies: Dependencies, paths: StatePaths): Router {
  function createProfileAction(run: (target: MatchableProfile) => Promise<string>): RequestHandler {
    return async (request, response) => {
      const profileId = z.object({ value: idSchema }).parse(request.body).value;
      const profile = (await dependencies.collections.profiles.doc(profileId).get()).data();
      if (isVisible(profile)) response.json({ message: await run(profile) });
      else response.status(409).json({ message: "That profile isn't visible right now." });
    };
  }

  const router = express.Router().use(express.json());
  router.post("/checker", (request, response) => {
    const mode = z.object({ value: checkerModeSchema }).parse(request.body).value;
    writeCheckerMode(paths.checkerMode, mode);
    response.json({ message: `The photo checker is set to ${mode}.` });
  });
  router.post(
    "/move",
    createProfileAction(async (target) => {
      await moveSamplesNear(dependencies, target);
      return `The sample members are now near ${target.displayName}. Reload Discover to see them.`;
    }),
  );
  router.post(
    "/nudge",
    createProfileAction(async (target) => {
      const nudgeCount = await sendSampleNudges(dependencies, target);
      if (nudgeCount === 0) return `No sample member is left to Nudge ${target.displayName}.`;
      return `${nudgeCount} nudged ${target.displayName}. Reload Discover: they come first.`;
    }),
  );
  return router;
}
