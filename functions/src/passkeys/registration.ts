import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import { getTimestamp } from "../dependencies";
import type { Handler } from "../serverModule";
import { CHALLENGE_TTL_MS, issueChallenge, prepareChallengeUse } from "./challenges";
import { getPasskeyReference, queryUserPasskeys } from "./passkeyDocument";

export const MAX_PASSKEYS_PER_USER = 10;
const RELYING_PARTY_NAME = "Daylit";
const COSE_ALGORITHMS = { ES256: -7, RS256: -257 };

export const beginPasskeyRegistration: Handler<"beginPasskeyRegistration"> = async (
  dependencies,
  caller,
) => {
  const [passkeys, authUser] = await Promise.all([
    queryUserPasskeys(dependencies, caller.id).get(),
    dependencies.auth.getUser(caller.authSubject),
  ]);
  if (passkeys.size >= MAX_PASSKEYS_PER_USER) throw new DaylitError("too_many_passkeys");

  // A password manager shows this label, so it must not be the name on a profile.
  const name = authUser.email ?? RELYING_PARTY_NAME;
  return {
    challenge: await issueChallenge(dependencies, {
      userId: caller.id,
      rateLimitSubject: caller.id,
    }),
    rp: { id: dependencies.settings.passkeys.relyingPartyId, name: RELYING_PARTY_NAME },
    user: { id: Buffer.from(caller.id).toString("base64url"), name, displayName: name },
    pubKeyCredParams: Object.values(COSE_ALGORITHMS).map((alg) => ({ type: "public-key", alg })),
    excludeCredentials: passkeys.docs.map((snapshot) => ({
      type: "public-key",
      id: snapshot.data().credentialId,
    })),
    authenticatorSelection: {
      residentKey: "required",
      requireResidentKey: true,
      userVerification: "required",
    },
    attestation: "none",
    timeout: CHALLENGE_TTL_MS,
  };
};

export const finishPasskeyRegistration: Handler<"finishPasskeyRegistration"> = async (
  dependencies,
  caller,
  attestation,
) => {
  const { firestore, settings, clock } = dependencies;
  const { verifyAttestation } = await import("./webAuthn");
  const credential = await verifyAttestation(settings, attestation);
  const reference = getPasskeyReference(dependencies, credential.credentialId);

  await firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    const consumeChallenge = await prepareChallengeUse(
      dependencies,
      transaction,
      attestation.challenge,
      user.id,
    );
    const passkeys = await transaction.get(queryUserPasskeys(dependencies, user.id));
    if (passkeys.size >= MAX_PASSKEYS_PER_USER) throw new DaylitError("too_many_passkeys");
    if ((await transaction.get(reference)).exists) throw new DaylitError("passkey_exists");

    consumeChallenge();
    transaction.create(reference, {
      ...credential,
      userId: user.id,
      platform: attestation.platform,
      createdAt: getTimestamp(clock),
      lastUsedAt: null,
    });
  });
};
