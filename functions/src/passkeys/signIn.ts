import { hashVisitor } from "../auth/hashVisitor";
import { lockUser } from "../authorization";
import { getTimestamp } from "../dependencies";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { CHALLENGE_TTL_MS, issueChallenge, prepareChallengeUse } from "./challenges";
import { getPasskeyReference } from "./passkeyDocument";

/** Takes no address, because passkeys are discoverable: the reply reveals nothing about accounts. */
export const beginPasskeySignIn: Handler<"beginPasskeySignIn"> = async (dependencies, visitor) => {
  const rateLimitSubject = hashVisitor(dependencies.settings, visitor);
  return {
    challenge: await issueChallenge(dependencies, { userId: null, rateLimitSubject }),
    rpId: dependencies.settings.passkeys.relyingPartyId,
    userVerification: "required",
    timeout: CHALLENGE_TTL_MS,
  };
};

export const finishPasskeySignIn: Handler<"finishPasskeySignIn"> = async (
  dependencies,
  _visitor,
  assertion,
) => {
  const { auth, firestore, settings, clock } = dependencies;
  const { verifyAssertion } = await import("./webAuthn");
  const reference = getPasskeyReference(dependencies, assertion.credentialId);

  const userId = await firestore.runTransaction(async (transaction) => {
    const consumeChallenge = await prepareChallengeUse(
      dependencies,
      transaction,
      assertion.challenge,
      null,
    );
    const passkey = requireData(await transaction.get(reference), "passkey_refused");
    const signCount = await verifyAssertion(settings, assertion, passkey);
    const user = await lockUser(dependencies, transaction, passkey.userId, "account");

    consumeChallenge();
    transaction.update(reference, { signCount, lastUsedAt: getTimestamp(clock) });
    return user.id;
  });
  return { token: await auth.createCustomToken(userId) };
};
