import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { renderCopies } from "../../../../functions/src/images/renderCopies";
import { BOX_ORDERS, buildHeic } from "../../../../test/support/images/heic";
import {
  buildCameraJpeg,
  CAMERAS,
  encodeJpeg,
  GALAXY_EXIF,
  IPHONE_EXIF,
  prependJfifHeader,
} from "../../../../test/support/images/jpeg";
import { buildSamsungTrailer, buildXmp } from "../../../../test/support/images/metadata";
import { drawScene } from "../../../../test/support/images/pictures";
import { readPhoto } from "../readers/readPhoto";
import { checkCameraOriginal } from "./cameraOriginal";

const LUMINANCE_SAMPLING_OFFSET = 11;
const SAMPLING_422 = 0x21;

async function expectFinding(file, code) {
  expect(await checkCameraOriginal(await readPhoto(await file))).toMatchObject([{ code }]);
}

/** Software encoders that share traits with a camera's. */
const SOFTWARE_ENCODERS = {
  Go: { hasPackedTables: true },
  FFmpeg: { hasPackedTables: true, hasIdenticalTables: true, tablePrefix: "08" },
  "OpenCV with restart markers": { hasRestartInterval: true },
  ImageIO: { hasCustomTables: true, hasRestartInterval: true, hasHuffmanTablesFirst: true },
};

describe.each(Object.entries(CAMERAS))("a JPEG with the EXIF of %s", (_, camera) => {
  it("passes when it is encoded as that camera encodes", async () => {
    await expectFinding(buildCameraJpeg(camera), "camera_original");
  });

  it("fails when libjpeg encoded it, although the dimensions and thumbnail agree", async () => {
    await expectFinding(
      buildCameraJpeg(camera, { encoder: { quality: 95 } }),
      "camera_unconfirmed",
    );
  });

  it("fails when libjpeg encoded it with the camera's own tables", async () => {
    const { tablePrefix, hasCustomTables } = camera.encoder;
    const file = buildCameraJpeg(camera, { encoder: { tablePrefix, hasCustomTables } });
    await expectFinding(file, "camera_unconfirmed");
  });

  it.each(Object.entries(SOFTWARE_ENCODERS))(
    "fails when %s encoded both images and a tool copied the EXIF",
    async (_, encoder) => {
      const file = buildCameraJpeg(camera, {
        encoder,
        thumbnailEncoder: encoder,
        exif: { hasUnsortedTags: false },
        trailer: undefined,
      });
      await expectFinding(file, "camera_unconfirmed");
    },
  );
});

describe("a JPEG from Qualcomm's encoder with sorted EXIF tags", () => {
  it("passes with the thumbnail of the older firmware", async () => {
    const file = buildCameraJpeg(CAMERAS.oneplus, {
      exif: { hasUnsortedTags: false },
      thumbnail: drawScene("portrait").resize(512, 512, { fit: "inside" }),
      thumbnailEncoder: { hasPackedTables: true, quality: 75 },
    });
    await expectFinding(file, "camera_original");
  });

  it("passes with Samsung's trailer", async () => {
    const { encoder, thumbnailEncoder } = CAMERAS.oneplus;
    const file = buildCameraJpeg(CAMERAS.galaxy, { encoder, thumbnailEncoder });
    await expectFinding(file, "camera_original");
  });
});

describe("a JPEG with packed tables and no thumbnail", () => {
  const changes = { encoder: CAMERAS.iphone.encoder, exif: { thumbnail: undefined } };

  it("passes with Samsung's trailer", async () => {
    await expectFinding(buildCameraJpeg(CAMERAS.galaxy, changes), "camera_original");
  });

  it("passes with a dedicated camera's 4:2:2 subsampling", async () => {
    const photo = await readPhoto(await buildCameraJpeg(CAMERAS.casio, changes));
    // sharp cannot encode 4:2:2, so the frame header is changed after decoding.
    const frameOffset = photo.file.indexOf("ffc00011", 0, "hex");
    photo.file[frameOffset + LUMINANCE_SAMPLING_OFFSET] = SAMPLING_422;
    expect(await checkCameraOriginal(photo)).toMatchObject([{ code: "camera_original" }]);
  });

  it.each(Object.entries(CAMERAS))("fails as an iOS export of %s", async (_, camera) => {
    const file = buildCameraJpeg(camera, { ...changes, trailer: undefined });
    await expectFinding(file, "camera_unconfirmed");
  });
});

describe("JPEG structure", () => {
  it("finds no camera details in a stripped file", async () => {
    await expectFinding(encodeJpeg(drawScene("portrait")), "no_camera_details");
  });

  it("fails with a JFIF header in front of EXIF", async () => {
    await expectFinding(
      prependJfifHeader(await buildCameraJpeg(CAMERAS.iphone)),
      "camera_unconfirmed",
    );
  });

  it("passes with Apple's multi-picture header in front of EXIF", async () => {
    await expectFinding(
      prependJfifHeader(await buildCameraJpeg(CAMERAS.iphone), "AMPF"),
      "camera_original",
    );
  });

  it("fails with optimized Huffman tables", async () => {
    const encoder = { ...CAMERAS.casio.encoder, hasOptimizedHuffman: true };
    await expectFinding(buildCameraJpeg(CAMERAS.casio, { encoder }), "camera_unconfirmed");
  });

  it("fails when a dedicated camera's EXIF is on the output of Go's encoder", async () => {
    await expectFinding(
      buildCameraJpeg(CAMERAS.casio, { encoder: { hasPackedTables: true } }),
      "camera_unconfirmed",
    );
  });

  it("fails when a Galaxy file has no trailer", async () => {
    await expectFinding(
      buildCameraJpeg(CAMERAS.galaxy, { trailer: undefined }),
      "camera_unconfirmed",
    );
  });

  it.each(["png", "webp"])("fails after conversion to %s with its EXIF", async (format) => {
    const original = await buildCameraJpeg(CAMERAS.iphone);
    await expectFinding(
      sharp(original).keepExif().toFormat(format).toBuffer(),
      "camera_unconfirmed",
    );
  });
});

describe("contradictions", () => {
  const gainMapXmp = buildXmp('<Container:Item Item:Semantic="GainMap"/>');

  it.each([
    ["other dimensions", { exif: { width: 4000, height: 3000 } }],
    ["a later modification time", { exif: { modifiedAt: "2026:05:01 12:30:00" } }],
    [
      "a trailer from another day",
      { trailer: buildSamsungTrailer({ Image_UTC_Data: "1700000000000" }) },
    ],
    ["a gain map that is announced but absent", { xmp: gainMapXmp }],
  ])("finds %s", async (_, changes) => {
    await expectFinding(buildCameraJpeg(CAMERAS.galaxy, changes), "camera_contradiction");
  });

  it("passes when the announced gain map follows the image", async () => {
    const trailer = await encodeJpeg(drawScene("portrait").resize(120));
    await expectFinding(
      buildCameraJpeg(CAMERAS.oneplus, { xmp: gainMapXmp, trailer }),
      "camera_original",
    );
  });
});

describe("the thumbnail", () => {
  it.each([
    ["stretched", { fit: "fill" }],
    ["cropped", { fit: "cover" }],
    ["letterboxed on both sides", { fit: "contain" }],
    ["letterboxed on one side", { fit: "contain", position: "right" }],
  ])("may be %s", async (_, options) => {
    const thumbnail = drawScene("portrait").resize(160, 160, options);
    await expectFinding(buildCameraJpeg(CAMERAS.casio, { thumbnail }), "camera_original");
  });

  it.each([0, 2, 3, 4, 5, 6, 7, 8])("follows the picture's orientation %i", async (orientation) => {
    const changes = { picture: drawScene("landscape"), exif: { orientation } };
    await expectFinding(buildCameraJpeg(CAMERAS.iphone, changes), "camera_original");
  });

  it("must not show another picture", async () => {
    const thumbnail = drawScene("landscape").resize(120);
    await expectFinding(buildCameraJpeg(CAMERAS.iphone, { thumbnail }), "thumbnail_mismatch");
  });

  it("must not differ in the face alone", async () => {
    const thumbnail = drawScene("backOfHead").resize(120);
    await expectFinding(buildCameraJpeg(CAMERAS.iphone, { thumbnail }), "thumbnail_mismatch");
  });

  it("may be encoded by ImageIO in an iPhone's file", async () => {
    const file = buildCameraJpeg(CAMERAS.iphone, { thumbnailEncoder: SOFTWARE_ENCODERS.ImageIO });
    await expectFinding(file, "camera_original");
  });
});

describe("HEIC structure", () => {
  const iphone = { exif: IPHONE_EXIF, boxOrder: BOX_ORDERS.apple, hasThumbnail: true };
  const galaxy = { exif: GALAXY_EXIF, boxOrder: BOX_ORDERS.samsung, hasThumbnail: true };
  const xiaomi = { exif: { make: "Xiaomi", model: "14" }, boxOrder: BOX_ORDERS.android };

  it.each([
    ["an iPhone original", iphone],
    ["an iPhone portrait with a depth map", { ...iphone, hasThumbnail: false, hasDepthMap: true }],
    ["a Galaxy original", galaxy],
    ["a Galaxy S24 FE original", { ...galaxy, boxOrder: BOX_ORDERS.galaxyS24Fe }],
  ])("passes %s", (_, options) => expectFinding(buildHeic(options), "camera_original"));

  it("passes an Android original with a matching EXIF thumbnail", async () => {
    const { copies } = await renderCopies(buildHeic());
    const thumbnail = await encodeJpeg(sharp(copies.full).resize(160));
    await expectFinding(
      buildHeic({ ...xiaomi, exif: { ...xiaomi.exif, thumbnail } }),
      "camera_original",
    );
  });

  it.each([
    ["iPhone EXIF in a libheif file", { ...iphone, boxOrder: BOX_ORDERS.libheif }],
    ["Galaxy EXIF in an Apple file", { ...galaxy, boxOrder: BOX_ORDERS.apple }],
    ["an export from Apple's editor", { ...iphone, hasThumbnail: false }],
    [
      "an Apple file without a maker note",
      { ...iphone, exif: { ...IPHONE_EXIF, makerNote: undefined } },
    ],
    ["an Android file without a thumbnail", xiaomi],
  ])("fails %s", (_, options) => expectFinding(buildHeic(options), "camera_unconfirmed"));
});
