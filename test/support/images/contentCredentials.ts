import * as x509 from "@peculiar/x509";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import { vi } from "vitest";
import { loadC2pa } from "../../../adapters/server/photoChecker/readers/manifestStore";
import { joinBytes } from "./bytes";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const COSE = { sign1Tag: 0xd2, algorithmLabel: 1, es256: -7, certificateChainLabel: 33 };
const SIGNATURE_LENGTH = 4096;
const BUILDER_SETTINGS = JSON.stringify({
  verify: { verify_after_sign: false, remote_manifest_fetch: false, ocsp_fetch: false },
});

/** The builder reads a `Blob` through `FileReaderSync`, which Node lacks. */
function createSyncBlob(bytes: Uint8Array) {
  return {
    bytes,
    size: bytes.length,
    slice: (start, end) => createSyncBlob(bytes.subarray(start, end)),
  };
}

class SyncBlobReader {
  readAsArrayBuffer({ bytes }) {
    return new Uint8Array(bytes).buffer;
  }
}

/** Issues a certificate for `keys` from an authority that nobody trusts. */
async function issueCertificate(keys: CryptoKeyPair): Promise<Uint8Array> {
  const issuerKeys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign"]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: "CN=Test signer, O=Test",
    issuer: "CN=Test authority, O=Test",
    publicKey: keys.publicKey,
    signingKey: issuerKeys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.emailProtection]),
      await x509.AuthorityKeyIdentifierExtension.create(issuerKeys.publicKey),
    ],
  });
  return new Uint8Array(certificate.rawData);
}

/** Returns a COSE_Sign1 structure for `claim`, padded to `SIGNATURE_LENGTH`. */
async function signClaim(claim: Uint8Array): Promise<Uint8Array> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign"]);
  const header = isoCBOR.encode(
    new Map([
      [COSE.algorithmLabel, COSE.es256],
      [COSE.certificateChainLabel, [await issueCertificate(keys)]],
    ]),
  );
  const signedBytes = isoCBOR.encode(["Signature1", header, new Uint8Array(), claim]);
  const signature = new Uint8Array(
    await crypto.subtle.sign(ALGORITHM, keys.privateKey, signedBytes),
  );
  const encodeWithPadding = (length: number) =>
    joinBytes(
      [COSE.sign1Tag],
      isoCBOR.encode([header, new Map([["pad", new Uint8Array(length)]]), null, signature]),
    );
  const overhead = encodeWithPadding(SIGNATURE_LENGTH).length - SIGNATURE_LENGTH;
  return encodeWithPadding(SIGNATURE_LENGTH - overhead);
}

interface ManifestOptions {
  actions: object[];
  generator?: string;
  /** A JPEG that went into this one. */
  ingredient?: Buffer;
  /** Leaves only this address of the manifest in the file. */
  remoteUrl?: string;
}

/** Adds signed Content Credentials to the JPEG in `file`. */
export async function signJpeg(file: Buffer, options: ManifestOptions): Promise<Buffer> {
  const { actions, generator = "Test camera", ingredient, remoteUrl } = options;
  vi.stubGlobal("FileReaderSync", SyncBlobReader);
  const { WasmBuilder } = await loadC2pa();
  const manifest = {
    claim_generator_info: [{ name: generator }],
    assertions: [{ label: "c2pa.actions", data: { actions } }],
  };
  const builder = WasmBuilder.fromJson(JSON.stringify(manifest), BUILDER_SETTINGS);
  if (ingredient) {
    const definition = JSON.stringify({ title: "input.jpg", relationship: "inputTo" });
    await builder.addIngredientFromBlob(definition, "image/jpeg", createSyncBlob(ingredient));
  }
  if (remoteUrl) {
    builder.setRemoteUrl(remoteUrl);
    builder.setNoEmbed(true);
  }
  const signer = { alg: "es256", reserveSize: SIGNATURE_LENGTH, sign: signClaim };
  return Buffer.from(await builder.sign(signer, [], "image/jpeg", createSyncBlob(file)));
}
