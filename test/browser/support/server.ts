import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { expect } from "@playwright/test";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { AUTH_URL, FIRESTORE_URL, PROJECT_ID } from "../../../dev/addresses";
import { LISBON } from "../../../dev/samples/samples";
import { checkerModeSchema, writeCheckerMode } from "../../../dev/server/configurableChecker";
import { findSignInCode, readSentMail } from "../../../dev/server/recordingMailer";
import { readSentPushes } from "../../../dev/server/recordingPushService";
import { createStandIns } from "../../../dev/server/standIns";
import { getStatePaths } from "../../../dev/server/statePaths";
import { createDependencies } from "../../../functions/src/dependencies";
import { createMemberFactory } from "../../support/members";
import { drawPictures } from "../../support/portraits";
import { createServerActions } from "../../support/serverActions";
import { createSession } from "./session";

const EMULATOR_DATA_URLS = [
  `${FIRESTORE_URL}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
  `${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/accounts`,
];

async function resetStack(paths) {
  for (const url of EMULATOR_DATA_URLS) {
    // Firestore answers 409 while a trigger of the previous test holds a lock.
    await expect.poll(async () => (await fetch(url, { method: "DELETE" })).status).toBe(200);
  }
  await Promise.all([paths.mail, paths.pushes].map((path) => rm(path, { force: true })));
  writeCheckerMode(paths.checkerMode, "0.1");
}

/** Empties the running stack and returns its dependencies with fixtures and inspection methods. */
export async function connectToServer() {
  const stateDirectory = process.env.DAYLIT_STATE_DIRECTORY;
  if (!stateDirectory) throw new Error("The stack is not running. Use `npm run test:browser`.");
  const paths = getStatePaths(stateDirectory);
  await resetStack(paths);

  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const dependencies = createDependencies(app, createStandIns(paths));
  const memberFactory = createMemberFactory(dependencies, { position: LISBON });
  const readMail = (email) => readSentMail(paths.mail).filter((mail) => mail.to === email);

  return {
    ...dependencies,
    ...createServerActions(dependencies),
    ...memberFactory,
    dependencies,
    position: LISBON,
    async createMember(options = {}) {
      const pictures = options.pictures ?? (await drawPictures(options.displayName));
      return memberFactory.createMember({ ...options, pictures });
    },
    readMail,
    /** Waits for mail number `mailCount` to `email`, and returns the code of the newest one. */
    async waitForSignInCode(email, mailCount = 1) {
      await expect.poll(() => readMail(email).length).toBeGreaterThanOrEqual(mailCount);
      return findSignInCode(readMail(email).at(-1));
    },
    readPushes: ({ userId }) =>
      readSentPushes(paths.pushes).filter((push) => push.userId === userId),
    setChecker: (mode) =>
      writeCheckerMode(paths.checkerMode, checkerModeSchema.parse(String(mode))),
    createIdToken: async (member) => (await createSession(dependencies.auth, member)).idToken,
    async close() {
      await dependencies.firestore.terminate();
      await deleteApp(app);
    },
  };
}
