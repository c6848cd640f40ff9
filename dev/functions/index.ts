import { getApp } from "firebase-admin/app";
import { createFunctions } from "../../functions/src/createFunctions";
import { createDependencies } from "../../functions/src/dependencies";
import { createStandIns } from "../server/standIns";
import { getStatePaths } from "../server/statePaths";
import { disableKeepAlive } from "./disableKeepAlive";
import { runJobsOnTimer } from "./jobTimer";

// Set by the launcher. It is absent while the Firebase CLI loads this file to list its functions.
const stateDirectory = process.env.DAYLIT_STATE_DIRECTORY;

function createAdapters() {
  if (!stateDirectory) throw new Error("DAYLIT_STATE_DIRECTORY is not set. Use `npm run dev`.");
  return createStandIns(getStatePaths(stateDirectory));
}

disableKeepAlive();
module.exports = createFunctions(createAdapters);

if (stateDirectory) void runJobsOnTimer(createDependencies(getApp(), createAdapters()));
