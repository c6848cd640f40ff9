import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { getPhotoVerdict } from "../../../domain/photos";
import { buildCameraJpeg, CAMERAS, encodeJpeg } from "../../../test/support/images/jpeg";
import { drawScene } from "../../../test/support/images/pictures";
import { createPhotoChecker } from ".";
import { readPhoto } from "./readers/readPhoto";
import { checkCameraOriginal } from "./signals/cameraOriginal";

// Every check in this file, the first of which loads the models, must work without a network.
vi.stubGlobal("fetch", () => Promise.reject(new Error("The checker must not send a request")));

async function checkFile(file) {
  const { score, rejectReason, findings } = await createPhotoChecker(async () => file).check(
    "original",
  );
  return { verdict: getPhotoVerdict(score), rejectReason, worstCode: findings[0].code };
}

async function checkIphonePhoto(changes) {
  return checkFile(await buildCameraJpeg(CAMERAS.iphone, changes));
}

describe("verdicts", () => {
  it("approves a camera original with a clear face", async () => {
    expect(await checkIphonePhoto()).toMatchObject({ verdict: "approved" });
  });

  it("sends a portrait without metadata to review", async () => {
    expect(await checkFile(await encodeJpeg(drawScene("portrait")))).toMatchObject({
      verdict: "needs_review",
      worstCode: "no_camera_details",
    });
  });

  it("sends a person without a clear face to review", async () => {
    expect(await checkIphonePhoto({ picture: drawScene("blankFace") })).toMatchObject({
      verdict: "needs_review",
      worstCode: "unclear_face",
    });
  });

  it.each([
    ["no_person", { picture: drawScene("landscape") }],
    ["ai_generated", { exif: { description: "Made with Google AI" } }],
    ["retouched", { exif: { software: "Facetune" } }],
  ])("rejects with the reason %s", async (rejectReason, changes) => {
    expect(await checkIphonePhoto(changes)).toMatchObject({ verdict: "rejected", rejectReason });
  });

  it("keeps the results of concurrent checks apart", async () => {
    const checks = ["portrait", "blankFace"].map((scene) =>
      checkIphonePhoto({ picture: drawScene(scene) }),
    );
    expect(await Promise.all(checks)).toMatchObject([
      { verdict: "approved" },
      { verdict: "needs_review" },
    ]);
  });
});

describe("failures", () => {
  it("rejects if the original cannot be read", async () => {
    const checker = createPhotoChecker((path) => Promise.reject(new Error(`No file at ${path}`)));
    await expect(checker.check("photos/1")).rejects.toThrow("No file at photos/1");
  });

  it("answers whatever bytes of the EXIF block or the trailer are corrupt", async () => {
    const original = await buildCameraJpeg(CAMERAS.galaxy);
    const offsets = fc.oneof(
      fc.integer({ min: 12, max: 160 }),
      fc.integer({ min: 2060, max: 2400 }),
      fc.integer({
        min: original.length - CAMERAS.galaxy.trailer.length,
        max: original.length - 5,
      }),
    );
    const corruptions = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 6 });

    const property = fc.asyncProperty(corruptions, async (changes) => {
      const file = Buffer.from(original);
      for (const [offset, value] of changes) file[offset] = value;
      expect(await checkCameraOriginal(await readPhoto(file))).not.toEqual([]);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
