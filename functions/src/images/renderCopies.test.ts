import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { encodeUint16, joinBytes } from "../../../test/support/images/bytes";
import { buildBox, buildHeic, TILE_COLORS } from "../../../test/support/images/heic";
import { buildCameraJpeg, CAMERAS } from "../../../test/support/images/jpeg";
import { buildXmp } from "../../../test/support/images/metadata";
import { drawScene, drawSolidColor, readPixel } from "../../../test/support/images/pictures";
import { decodeImage } from "./decodeImage";
import { loadDisplayP3Profile } from "./colorProfiles";
import { renderCopies } from "./renderCopies";

const { red: RED, blue: BLUE } = TILE_COLORS;
/** The colour that `RED`'s values mean in Display P3, expressed in sRGB. */
const P3_RED_IN_SRGB = [217, 42, 23];

async function expectColor(file, expected, { x = 0.25, y = 0.25, tolerance = 6 } = {}) {
  const { copies } = await renderCopies(file);
  const actual = await readPixel(copies.full, x, y);
  const errors = actual.map((value, index) => Math.abs(value - expected[index]));
  expect(Math.max(...errors), `RGB ${actual} against ${expected}`).toBeLessThanOrEqual(tolerance);
}

function drawRed(side = 400) {
  return drawSolidColor(side, side, `rgb(${RED})`);
}

async function measureHashDistance(...images) {
  const results = images.map(async (image) => renderCopies(await image.toBuffer()));
  const [left, right] = (await Promise.all(results)).map((result) =>
    BigInt(`0x${result.perceptualHash}`),
  );
  return (left ^ right).toString(2).replaceAll("0", "").length;
}

describe("orientation", () => {
  it.each([
    [1, "northwest"],
    [2, "northeast"],
    [3, "southeast"],
    [4, "southwest"],
    [5, "northwest"],
    [6, "southwest"],
    [7, "southeast"],
    [8, "northeast"],
  ])(
    "with EXIF orientation %i, moves the stored %s corner to the top left",
    async (orientation, gravity) => {
      const [width, height] = orientation <= 4 ? [320, 400] : [400, 320];
      const file = await drawSolidColor(width, height)
        .composite([{ input: await drawRed(160).png().toBuffer(), gravity }])
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();

      await expectColor(file, RED);
      expect(await decodeImage(file)).toMatchObject({ width: 320, height: 400 });
    },
  );

  it("rotates a HEIC once, although its EXIF repeats the rotation", async () => {
    const file = buildHeic({ properties: [buildBox("irot", [3])], exif: { orientation: 6 } });
    await expectColor(file, RED, { y: 0.25 });
    await expectColor(file, BLUE, { y: 0.75 });
  });

  it("rotates a tiled HEIC whose rotation is in EXIF alone", async () => {
    const file = buildHeic({ exif: { orientation: 6 } });
    await expectColor(file, RED, { y: 0.25 });
    await expectColor(file, BLUE, { y: 0.75 });
  });

  it("ignores a HEIC's invalid EXIF orientation", async () => {
    await expectColor(buildHeic({ exif: { orientation: 9 } }), BLUE, { x: 0.75 });
  });
});

describe("colour", () => {
  it.each(["jpeg", "png", "webp", "avif"])("converts a Display P3 %s to sRGB", async (format) => {
    await expectColor(
      await drawRed().withIccProfile("p3").toFormat(format, { effort: 1 }).toBuffer(),
      RED,
    );
  });

  it("converts a HEIC with a Display P3 profile to sRGB", async () => {
    const profile = buildBox("colr", "prof", await loadDisplayP3Profile());
    await expectColor(buildHeic({ properties: [profile] }), P3_RED_IN_SRGB);
  });

  it("converts a HEIC with Display P3 code points to sRGB", async () => {
    const codePoints = buildBox("colr", "nclx", encodeUint16(12, 13, 6), [0x80]);
    await expectColor(buildHeic({ properties: [codePoints] }), P3_RED_IN_SRGB);
  });

  it("ignores a HEIC's invalid profile", async () => {
    await expectColor(buildHeic({ properties: [buildBox("colr", "prof", "invalid")] }), RED);
  });

  it("converts CMYK to sRGB", async () => {
    const file = await drawRed().withIccProfile("cmyk").toColourspace("cmyk").jpeg().toBuffer();
    await expectColor(file, RED, { tolerance: 20 });
  });

  it("converts 16-bit greyscale to sRGB", async () => {
    await expectColor(
      await drawSolidColor(400, 400).toColourspace("grey16").png().toBuffer(),
      [128, 128, 128],
    );
  });

  it("makes transparent pixels white", async () => {
    await expectColor(await drawRed().ensureAlpha(0).png().toBuffer(), [255, 255, 255]);
  });
});

describe("stripping", () => {
  const xmp = buildXmp("<exif:GPSLatitude>38,42.5N</exif:GPSLatitude>");
  const video = joinBytes(buildBox("ftyp", "mp42"), buildBox("mdat", "frames"));

  it.each([
    ["a JPEG with EXIF, XMP and a thumbnail", () => buildCameraJpeg(CAMERAS.galaxy, { xmp })],
    ["a JPEG with a gain map", () => drawRed().withGainMap().jpeg().toBuffer()],
    ["a motion JPEG", () => buildCameraJpeg(CAMERAS.pixel9, { trailer: video })],
    ["a motion HEIC", () => joinBytes(buildHeic({ xmp }), buildBox("mpvd", video))],
    [
      "a WebP with a profile and XMP",
      () => drawRed().withIccProfile("p3").withXmp(xmp).webp().toBuffer(),
    ],
  ])("leaves only the image chunk in the copies of %s", async (_, buildFile) => {
    const { copies } = await renderCopies(await buildFile());
    for (const copy of [copies.full, copies.card, copies.avatar]) {
      expect(copy.toString("latin1", 8, 16)).toBe("WEBPVP8 ");
      expect(copy.length).toBe(20 + copy.readUInt32LE(16));
    }
  });
});

describe("sizes", () => {
  it("scales a large photo down for each copy", async () => {
    const { copies } = await renderCopies(await drawSolidColor(1800, 2400).jpeg().toBuffer());
    expect(await sharp(copies.full).metadata()).toMatchObject({ width: 1536, height: 2048 });
    expect(await sharp(copies.card).metadata()).toMatchObject({ width: 1080, height: 1440 });
    expect(await sharp(copies.avatar).metadata()).toMatchObject({ width: 192, height: 192 });
  });

  it("does not enlarge a small photo", async () => {
    const { copies } = await renderCopies(await drawRed().jpeg().toBuffer());
    expect(await sharp(copies.card).metadata()).toMatchObject({ width: 400 });
  });
});

describe("perceptual hash", () => {
  it("survives resizing and re-encoding", async () => {
    const copy = drawScene("portrait").resize(330).jpeg({ quality: 40 });
    expect(await measureHashDistance(drawScene("portrait").png(), copy)).toBeLessThanOrEqual(4);
  });

  it("differs between unrelated pictures", async () => {
    expect(
      await measureHashDistance(drawScene("portrait").png(), drawScene("landscape").png()),
    ).toBeGreaterThan(16);
  });
});

describe("decoding", () => {
  it("refuses a file whose container is whole but whose pixels are corrupt", async () => {
    const file = await drawScene("landscape").png().toBuffer();
    file.fill(0, 200, 400);
    await expect(renderCopies(file)).rejects.toMatchObject({ code: "photo_damaged" });
  });

  it("decodes once for two reads of the same file", async () => {
    const [first, second] = await Promise.all([decodeImage(buildHeic()), decodeImage(buildHeic())]);
    expect(second).toBe(first);
  });
});
