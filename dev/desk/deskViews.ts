import { DateTime } from "luxon";
import type { Dependencies } from "../../functions/src/dependencies";
import { getCopyPath } from "../../functions/src/photos/photoPaths";
import { getPublicAge } from "../../functions/src/profiles/buildCard";
import { APP_URL } from "../addresses";
import { listAccounts, type Account } from "../samples/listAccounts";
import { MODERATOR_EMAIL } from "../samples/samples";
import { readCheckerMode, type CheckerMode } from "../server/configurableChecker";
import { findSignInCode, readSentMail } from "../server/recordingMailer";
import { readSentPushes } from "../server/recordingPushService";
import type { StatePaths } from "../server/statePaths";

const MAX_LOG_ENTRIES = 20;

const CHECKER_LABELS: Record<CheckerMode, string> = {
  "0.1": "0.1 · approve",
  "0.5": "0.5 · review",
  "0.9": "0.9 · reject",
  unreachable: "Unreachable",
  real: "Real",
};

function listNewestEntries<Entry extends { sentAtMs: number }>(entries: Entry[]) {
  return entries
    .slice(-MAX_LOG_ENTRIES)
    .reverse()
    .map((entry) => ({ ...entry, time: DateTime.fromMillis(entry.sentAtMs).toFormat("HH:mm:ss") }));
}

async function buildSampleView({ mediaStore, clock }: Dependencies, { email, profile }: Account) {
  const photo = profile?.photos.find(({ status }) => status === "approved");
  return {
    email,
    profile,
    age: profile && getPublicAge(profile.birthDate, clock.now()),
    avatarUrl: photo && (await mediaStore.getUrl(getCopyPath(photo.id, "avatar"))),
  };
}

/** Builds the data of activity.eta, the part of the page that refreshes itself. */
export async function buildActivityView(dependencies: Dependencies, paths: StatePaths) {
  const accounts = await listAccounts(dependencies);
  return {
    accounts,
    mail: listNewestEntries(readSentMail(paths.mail)).map((mail) => ({
      ...mail,
      code: findSignInCode(mail),
    })),
    pushes: listNewestEntries(readSentPushes(paths.pushes)).map((push) => ({
      ...push,
      email: accounts.find(({ user }) => user.id === push.userId)?.email ?? "Deleted account",
    })),
    checkerMode: readCheckerMode(paths.checkerMode),
    checkerLabels: CHECKER_LABELS,
  };
}

/** Builds the data of page.eta. */
export async function buildPageView(dependencies: Dependencies, paths: StatePaths) {
  const activity = await buildActivityView(dependencies, paths);
  const samples = await Promise.all(
    activity.accounts
      .filter(({ isSample, profile }) => isSample && profile)
      .map((account) => buildSampleView(dependencies, account)),
  );
  return { activity, samples, appUrl: APP_URL, moderatorEmail: MODERATOR_EMAIL };
}
