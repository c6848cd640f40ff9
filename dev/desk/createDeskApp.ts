import { dirname, join } from "node:path";
import { Eta } from "eta";
import express, { type Express, type RequestHandler } from "express";
import { resolveFromRoot } from "../../scripts/paths";
import type { Dependencies } from "../../functions/src/dependencies";
import { LOOPBACK_HOST } from "../addresses";
import { createMediaRouter } from "../server/mediaRouter";
import { getDiskMediaOptions, MEDIA_ROUTE } from "../server/standIns";
import type { StatePaths } from "../server/statePaths";
import { createActionRouter } from "./deskActions";
import { buildActivityView, buildPageView } from "./deskViews";

const FONT_FAMILIES = ["figtree", "fraunces"];

/** The desk shows sign-in codes, so another website must not reach it through the browser. */
const requireSameOrigin: RequestHandler = (request, response, next) => {
  const { origin, host } = request.headers;
  const isLoopbackHost = [LOOPBACK_HOST, "localhost"].includes(request.hostname);
  if (isLoopbackHost && (!origin || origin === `http://${host}`)) next();
  else response.sendStatus(403);
};

/** Creates the desk page, its actions and the media route of the disk `MediaStore`. */
export function createDeskApp(dependencies: Dependencies, paths: StatePaths): Express {
  // Eta escapes every `<%= %>` interpolation.
  const templates = new Eta({ views: join(__dirname, "templates") });
  const app = express();

  app.use(MEDIA_ROUTE, createMediaRouter(getDiskMediaOptions(paths)));
  app.use(requireSameOrigin, express.static(join(__dirname, "public")));
  app.use("/assets", express.static(resolveFromRoot("assets")));
  for (const family of FONT_FAMILIES) {
    const directory = dirname(require.resolve(`@expo-google-fonts/${family}/package.json`));
    app.use("/fonts", express.static(directory));
  }

  app.get("/", async (_request, response) => {
    response.send(templates.render("page", await buildPageView(dependencies, paths)));
  });
  app.get("/activity", async (_request, response) => {
    response.send(templates.render("activity", await buildActivityView(dependencies, paths)));
  });
  app.use("/actions", createActionRouter(dependencies, paths));
  return app;
}
