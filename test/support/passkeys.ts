import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const AAGUID = Buffer.alloc(16);
const DEFAULTS = {
  origin: "http://localhost:8081",
  relyingPartyId: "localhost",
  isUserVerified: true,
  signCount: 0,
};

const computeSha256 = (data) => createHash("sha256").update(data).digest();
const encodeBytes = (bytes) => Buffer.from(bytes).toString("base64url");

/** Encodes a P-256 key as an ES256 COSE key (RFC 9053). */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  const coseKey = new Map().set(1, 2).set(3, -7).set(-1, 1);
  coseKey.set(-2, Buffer.from(x, "base64url")).set(-3, Buffer.from(y, "base64url"));
  return isoCBOR.encode(coseKey);
}

function buildAuthenticatorData({ relyingPartyId, isUserVerified, signCount }, extraFlags = 0) {
  const flagsAndCount = Buffer.alloc(5);
  flagsAndCount[0] = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
  flagsAndCount.writeUInt32BE(signCount, 1);
  return Buffer.concat([computeSha256(relyingPartyId), flagsAndCount]);
}

/**
 * A software WebAuthn authenticator with one credential. Unlike Chromium's, it can produce invalid
 * responses: `overrides` replaces any of `DEFAULTS`.
 */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentialId = randomBytes(16);

  function createAttestation(
    { challenge },
    { format = "none", statement = new Map(), ...overrides } = {},
  ) {
    const options = { ...DEFAULTS, ...overrides };
    const clientData = JSON.stringify({
      type: "webauthn.create",
      challenge,
      origin: options.origin,
    });
    const authenticatorData = Buffer.concat([
      buildAuthenticatorData(options, FLAGS.attestedCredential),
      AAGUID,
      Buffer.from([0, credentialId.length]),
      credentialId,
      encodeCoseKey(publicKey),
    ]);
    const attestation = new Map()
      .set("fmt", format)
      .set("attStmt", statement)
      .set("authData", authenticatorData);
    return {
      challenge,
      credentialId: encodeBytes(credentialId),
      clientDataJSON: encodeBytes(clientData),
      attestationObject: encodeBytes(isoCBOR.encode(attestation)),
      platform: "ios",
    };
  }

  function createAssertion({ challenge }, overrides = {}) {
    const options = { ...DEFAULTS, ...overrides };
    const clientData = JSON.stringify({ type: "webauthn.get", challenge, origin: options.origin });
    const authenticatorData = buildAuthenticatorData(options);
    const signedData = Buffer.concat([authenticatorData, computeSha256(clientData)]);
    return {
      challenge,
      credentialId: encodeBytes(credentialId),
      clientDataJSON: encodeBytes(clientData),
      authenticatorData: encodeBytes(authenticatorData),
      signature: encodeBytes(sign("sha256", signedData, privateKey)),
    };
  }

  return { credentialId: encodeBytes(credentialId), createAttestation, createAssertion };
}

/** Registers a passkey for `member` and returns its authenticator. */
export async function registerPasskey(
  backend,
  member,
  { authenticator = createAuthenticator(), ...overrides } = {},
) {
  const options = await backend.callAs(member, "beginPasskeyRegistration");
  const attestation = authenticator.createAttestation(options, overrides);
  await backend.callAs(member, "finishPasskeyRegistration", attestation);
  return authenticator;
}

/** Requests a sign-in challenge and returns the response of `authenticator` to it. */
export async function answerChallenge(backend, authenticator, overrides) {
  return authenticator.createAssertion(await backend.callAs(null, "beginPasskeySignIn"), overrides);
}
