import { watchFile } from "node:fs";
import { APP_URL, DESK_URL } from "../addresses";
import { getSampleEmail, MODERATOR_EMAIL } from "../samples/samples";
import { findSignInCode, readSentMail } from "../server/recordingMailer";

const MAIL_POLL_INTERVAL_MS = 300;

export function printInstructions(usesRealAdapters: boolean): void {
  const adapterSummary = usesRealAdapters
    ? "The real photo checker and WebRTC calls are on."
    : "Photos get a stand-in score and calls loop back. For the real ones: npm run dev -- --real";
  console.log(`
Daylit is ready.

  App       ${APP_URL}
  Dev desk  ${DESK_URL}  (sign-in codes, sample accounts, Nudges)

Sign up with any address, or sign in as ${getSampleEmail("Maya")} or ${MODERATOR_EMAIL}.
${adapterSummary}
Sign-in codes appear below. Ctrl-C saves the data and stops everything.
`);
}

/** Prints the code of each mail that is appended to `mailLogPath` from now on. */
export function printSignInCodes(mailLogPath: string): void {
  let printedCount = readSentMail(mailLogPath).length;
  watchFile(mailLogPath, { interval: MAIL_POLL_INTERVAL_MS }, () => {
    for (const mail of readSentMail(mailLogPath).slice(printedCount)) {
      console.log(`Mail to ${mail.to}: ${findSignInCode(mail) ?? mail.subject}`);
      printedCount += 1;
    }
  });
}

/** Prints `line` of the emulator log if a function wrote it above debug level. */
export function printFunctionLog(line: string): void {
  if (line.startsWith(">") && !/"severity":"DEBUG"|Debugger |nodejs\.org/.test(line)) {
    console.log(line);
  }
}
