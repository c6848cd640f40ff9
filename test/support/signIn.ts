import { findSignInCode } from "../../dev/server/recordingMailer";

/** Requests a code for `email` and returns the code that was mailed. */
export async function requestCode(backend, email, ipAddress) {
  await backend.callAs(null, "sendSignInCode", { email }, ipAddress);
  return findSignInCode(backend.sentMail.at(-1));
}

export function getIncorrectCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function verifyCode(backend, email, code) {
  return backend.callAs(null, "verifySignInCode", { email, code });
}

/** Proves ownership of `email`. The result holds a token or a sign-up ticket. */
export async function verifyAddress(backend, email) {
  return verifyCode(backend, email, await requestCode(backend, email));
}

export function redeemTicket(backend, ticket, changes = {}) {
  const input = { ticket, birthDate: "1996-05-14", hasAcceptedTerms: true, timeZone: "UTC" };
  return backend.callAs(null, "createAccount", { ...input, ...changes });
}

/** Returns the `uid` claim of the custom token in `result`. */
export function getTokenUserId(result) {
  const [, payload] = result.token.split(".");
  return JSON.parse(Buffer.from(payload, "base64url").toString()).uid;
}

/** Creates an account through the public callables. */
export async function signUp(backend, email, changes) {
  const { ticket } = await verifyAddress(backend, email);
  return { email, userId: getTokenUserId(await redeemTicket(backend, ticket, changes)) };
}
