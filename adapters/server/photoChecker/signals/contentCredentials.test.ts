import { afterEach, describe, expect, it, vi } from "vitest";
import { signJpeg } from "../../../../test/support/images/contentCredentials";
import { encodeJpeg, prependExif } from "../../../../test/support/images/jpeg";
import { getSourceTypeUri } from "../../../../test/support/images/metadata";
import { drawScene } from "../../../../test/support/images/pictures";
import { readPhoto } from "../readers/readPhoto";
import { checkContentCredentials } from "./contentCredentials";

const JPEG = await encodeJpeg(drawScene("portrait"));

function buildCreation(term) {
  return { action: "c2pa.created", digitalSourceType: getSourceTypeUri(term) };
}

const CAPTURE = buildCreation("digitalCapture");
const GENERATION = buildCreation("trainedAlgorithmicMedia");

async function listCodes(file) {
  const findings = await checkContentCredentials(await readPhoto(file));
  return findings.map((finding) => finding.code);
}

function corruptClaim(file) {
  return Buffer.from(file.toString("latin1").replaceAll("instanceID", "xxxxxxxxxx"), "latin1");
}

afterEach(() => vi.unstubAllGlobals());

describe("a camera's credentials", () => {
  it("finds nothing without credentials", async () => {
    expect(await listCodes(JPEG)).toEqual([]);
  });

  it.each(["digitalCapture", "computationalCapture"])("finds nothing in a %s", async (term) => {
    const options = { actions: [buildCreation(term)], generator: "Google C2PA SDK for Android" };
    expect(await listCodes(await signJpeg(JPEG, options))).toEqual([]);
  });

  it("finds a change made after signing", async () => {
    const signed = await signJpeg(JPEG, { actions: [CAPTURE] });
    expect(await listCodes(prependExif(signed, { make: "Apple" }))).toEqual(["credentials_broken"]);
  });

  it("finds a recorded edit", async () => {
    const signed = await signJpeg(JPEG, { actions: [CAPTURE, { action: "c2pa.filtered" }] });
    expect(await listCodes(signed)).toEqual(["credentials_edited"]);
  });

  it("finds a beauty app that signed the file", async () => {
    expect(
      await listCodes(await signJpeg(JPEG, { actions: [CAPTURE], generator: "Facetune" })),
    ).toEqual(["beauty_app"]);
  });

  it("reports a manifest that cannot be parsed", async () => {
    const signed = await signJpeg(JPEG, { actions: [CAPTURE] });
    expect(await listCodes(corruptClaim(signed))).toEqual(["metadata_unreadable"]);
  });

  it("reports a remote manifest without fetching it", async () => {
    const fetchMock = vi.fn().mockRejectedValue(new Error("Unexpected request"));
    vi.stubGlobal("fetch", fetchMock);
    const signed = await signJpeg(JPEG, {
      actions: [CAPTURE],
      remoteUrl: "https://manifests.invalid/1.c2pa",
    });

    expect(await listCodes(signed)).toEqual(["metadata_unreadable"]);
    expect(fetchMock).not.toHaveBeenCalled();
  });
});

describe("a declaration of AI", () => {
  const generativeEdit = {
    action: "c2pa.edited",
    digitalSourceType: getSourceTypeUri("compositeWithTrainedAlgorithmicMedia"),
  };

  it.each([
    ["a generation", { actions: [GENERATION] }],
    ["a generative edit of a capture", { actions: [CAPTURE, generativeEdit] }],
    [
      "a generator's name alone",
      { actions: [{ ...CAPTURE, softwareAgent: { name: "Dreamina" } }] },
    ],
  ])("is found in %s", async (_, options) => {
    expect(await listCodes(await signJpeg(JPEG, options))).toEqual(["ai_credentials"]);
  });

  it("is found in an ingredient", async () => {
    const ingredient = await signJpeg(JPEG, { actions: [GENERATION] });
    expect(await listCodes(await signJpeg(JPEG, { actions: [CAPTURE], ingredient }))).toEqual([
      "ai_credentials",
    ]);
  });

  it("counts when the hash no longer matches", async () => {
    const signed = await signJpeg(JPEG, { actions: [GENERATION] });
    expect(await listCodes(prependExif(signed, { make: "Apple" }))).toEqual(["ai_credentials"]);
  });

  it("counts when the manifest cannot be parsed", async () => {
    const signed = await signJpeg(JPEG, { actions: [GENERATION] });
    expect(await listCodes(corruptClaim(signed))).toEqual(["ai_credentials"]);
  });
});
