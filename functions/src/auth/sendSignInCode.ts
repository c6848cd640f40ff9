import * as logger from "firebase-functions/logger";
import { DaylitError } from "../../../domain/errors";
import { SIGN_IN_CODE_TTL_MINUTES } from "../../../domain/limits";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/time";
import type { Dependencies } from "../dependencies";
import type { Mail } from "../interfaces";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import type { Handler, Visitor } from "../serverModule";
import { hashAddress } from "./addresses";
import { hashVisitor } from "./hashVisitor";
import { generateCode, storeCode } from "./signInCodes";

export const ADDRESS_BURST_LIMIT: RateLimit = {
  name: "codeBurst",
  maxCount: 5,
  windowMs: 15 * MINUTE_MS,
  errorCode: "too_many_codes",
};

/** Bounds the number of guesses at one address, since each code allows only a few. */
export const ADDRESS_DAILY_LIMIT: RateLimit = {
  name: "codesPerDay",
  maxCount: 20,
  windowMs: DAY_MS,
  errorCode: "too_many_codes",
};

/** Sized for a campus or a mobile carrier, where many people share one IP address. */
export const VISITOR_LIMIT: RateLimit = {
  name: "codesPerVisitor",
  maxCount: 120,
  windowMs: HOUR_MS,
  errorCode: "too_many_requests",
};

function countCodeRequest(
  dependencies: Dependencies,
  visitor: Visitor,
  email: string,
): Promise<void> {
  const addressHash = hashAddress(dependencies.settings, email);
  const visitorHash = hashVisitor(dependencies.settings, visitor);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const writes = [
      await prepareRateLimit(dependencies, transaction, ADDRESS_BURST_LIMIT, addressHash),
      await prepareRateLimit(dependencies, transaction, ADDRESS_DAILY_LIMIT, addressHash),
      await prepareRateLimit(dependencies, transaction, VISITOR_LIMIT, visitorHash),
    ];
    for (const applyWrites of writes) applyWrites();
  });
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    // Mail servers log subjects, so the code is only in the body.
    subject: "Your sign-in code",
    text: [
      `Your Daylit code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes. Never share it: nobody from Daylit will ask for it.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}

/** Never reads the account, so the reply and its timing are the same for every address. */
export const sendSignInCode: Handler<"sendSignInCode"> = async (
  dependencies,
  visitor,
  { email },
) => {
  await countCodeRequest(dependencies, visitor, email);
  const code = generateCode();
  try {
    await dependencies.mailer.send(buildCodeMail(email, code));
  } catch (error) {
    // A mail server's rejection can quote the recipient and the message.
    const reason = String(error).replaceAll(code, "[code]").replaceAll(email, "[address]");
    logger.error("Mailer.send failed for a sign-in code", { reason });
    throw new DaylitError("mail_undeliverable");
  }
  // Stored last, so that a failed resend leaves the earlier code valid.
  await storeCode(dependencies, email, code);
};
