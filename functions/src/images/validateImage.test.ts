import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { MAX_PHOTO_BYTES } from "../../../domain/limits";
import { encodeUint16, encodeUint32, joinBytes } from "../../../test/support/images/bytes";
import { buildBox, buildHeic } from "../../../test/support/images/heic";
import { buildCameraJpeg, CAMERAS } from "../../../test/support/images/jpeg";
import { drawScene, drawSolidColor } from "../../../test/support/images/pictures";
import { insertPngChunk } from "./containers/png";
import { validateImage } from "./validateImage";

const FILES = {
  jpeg: await buildCameraJpeg(CAMERAS.iphone),
  png: await drawScene("landscape").png().toBuffer(),
  webp: await drawScene("landscape").webp().toBuffer(),
  avif: await drawScene("landscape").avif({ effort: 0 }).toBuffer(),
  heic: buildHeic(),
};

async function expectRefusal(bytes, code) {
  await expect(validateImage(bytes)).rejects.toMatchObject({ code });
}

async function drawAnimation() {
  const frames = ["red", "blue"].map((color) => drawSolidColor(320, 320, color).png().toBuffer());
  return sharp(await Promise.all(frames), { join: { animated: true } });
}

describe.each(Object.entries(FILES))("a %s file", (format, file) => {
  it("is identified from its bytes", async () => {
    expect(await validateImage(file)).toMatchObject({ format });
  });

  it.each([0.1, 0.5, 0.95])("is refused when cut to %d of its length", async (fraction) => {
    await expectRefusal(file.subarray(0, file.length * fraction), "photo_damaged");
  });
});

it("identifies a HEIC that has only the generic HEIF brands", async () => {
  const fileType = buildBox("ftyp", "mif1", encodeUint32(0), "mif1miaf");
  const file = joinBytes(fileType, FILES.heic.subarray(fileType.length));
  expect(await validateImage(file)).toMatchObject({ format: "heic" });
});

describe("files that are not photos", () => {
  it("refuses an empty file", () => expectRefusal(new Uint8Array(), "photo_empty"));

  it.each([
    ["text", Buffer.from("Hello")],
    ["SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"/>')],
    ["PDF", Buffer.from("%PDF-1.7\n")],
    ["MP4", buildBox("ftyp", "isom", encodeUint32(0), "mp42")],
  ])("refuses %s", (_, file) => expectRefusal(file, "photo_unsupported"));

  it.each(["tiff", "gif"])("refuses %s, although sharp can read it", async (format) => {
    await expectRefusal(
      await drawSolidColor(400, 400).toFormat(format).toBuffer(),
      "photo_unsupported",
    );
  });
});

describe("animations", () => {
  it.each(["webp", "gif"])("refuses an animated %s", async (format) => {
    const animation = await drawAnimation();
    await expectRefusal(await animation.toFormat(format).toBuffer(), "photo_animated");
  });

  it("refuses an animated PNG", async () => {
    await expectRefusal(
      insertPngChunk(FILES.png, { type: "acTL", payload: encodeUint32(2, 0) }),
      "photo_animated",
    );
  });

  it("refuses an AVIF sequence", async () => {
    await expectRefusal(
      joinBytes(FILES.avif.subarray(0, 8), "avis", FILES.avif.subarray(12)),
      "photo_animated",
    );
  });
});

describe("limits", () => {
  it("accepts a file of exactly the maximum length", async () => {
    expect(await validateImage(Buffer.concat([FILES.jpeg], MAX_PHOTO_BYTES))).toMatchObject({
      format: "jpeg",
    });
  });

  it("refuses a file one byte longer", async () => {
    await expectRefusal(Buffer.concat([FILES.jpeg], MAX_PHOTO_BYTES + 1), "photo_too_large");
  });

  it("accepts a short side of 320 pixels", async () => {
    expect(await validateImage(await drawSolidColor(320, 900).jpeg().toBuffer())).toMatchObject({
      width: 320,
    });
  });

  it("refuses a short side of 319 pixels", async () => {
    await expectRefusal(await drawSolidColor(900, 319).jpeg().toBuffer(), "photo_too_small");
  });

  it("refuses a 200-megapixel JPEG from its header", async () => {
    const file = await drawSolidColor(400, 400).jpeg().toBuffer();
    encodeUint16(12_240, 16_320).copy(file, file.indexOf(encodeUint16(400, 400)));
    await expectRefusal(file, "photo_too_many_pixels");
  });

  it("refuses a 200-megapixel HEIC from its header", async () => {
    await expectRefusal(
      buildHeic({ size: { width: 16_320, height: 12_240 } }),
      "photo_too_many_pixels",
    );
  });
});
