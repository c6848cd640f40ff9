import { expect, it } from "vitest";
import { buildCameraJpeg, CAMERAS } from "../../../../test/support/images/jpeg";
import { buildSamsungTrailer, buildXmp } from "../../../../test/support/images/metadata";
import { drawSolidColor } from "../../../../test/support/images/pictures";
import { readPhoto } from "../readers/readPhoto";
import { checkEditingSoftware } from "./editingSoftware";

async function checkChangedJpeg(changes) {
  const file = await buildCameraJpeg(CAMERAS.galaxy, {
    picture: drawSolidColor(320, 320),
    ...changes,
  });
  return checkEditingSoftware(await readPhoto(file));
}

function buildHistory(changedPart) {
  return buildXmp(`<rdf:li stEvt:softwareAgent="Adobe Lightroom" stEvt:changed="${changedPart}"/>`);
}

it.each(["Facetune2", "FaceApp", "美图秀秀-iOS", "B612 12.4", "YouCam Perfect"])(
  "takes %s for a beauty app",
  async (software) => {
    expect(await checkChangedJpeg({ exif: { software } })).toMatchObject([{ code: "beauty_app" }]);
  },
);

it.each(["Adobe Photoshop 26.0", "GIMP 2.10", "Snapseed 2.0"])(
  "takes %s for an editor",
  async (software) => {
    expect(await checkChangedJpeg({ exif: { software } })).toMatchObject([{ code: "editor" }]);
  },
);

it.each(["18.5", "HDR+ 1.0.8zd", "VOG-L29 9.1.0.B612", "gemini-user 8.0.0"])(
  "ignores the firmware %s",
  async (software) => {
    expect(await checkChangedJpeg({ exif: { software } })).toEqual([]);
  },
);

it("finds an editor that a comment credits", async () => {
  const exif = { description: "Processed with VSCO with a6 preset" };
  expect(await checkChangedJpeg({ exif })).toEqual([{ code: "editor", detail: "VSCO" }]);
});

it.each(["No Facetune here", "Snow", "Peachy"])("ignores the caption %j", async (description) => {
  expect(await checkChangedJpeg({ exif: { description } })).toEqual([]);
});

it("finds an editor in the XMP history", async () => {
  expect(await checkChangedJpeg({ xmp: buildHistory("/") })).toEqual([
    { code: "editor", detail: "Lightroom" },
  ]);
});

it("ignores an XMP history that changed only metadata", async () => {
  expect(await checkChangedJpeg({ xmp: buildHistory("/metadata") })).toEqual([]);
});

it("finds an edit in Samsung's gallery", async () => {
  const trailer = buildSamsungTrailer({ PhotoEditor_Re_Edit_Data: "{}" });
  expect(await checkChangedJpeg({ trailer })).toEqual([
    { code: "editor", detail: "Samsung Gallery" },
  ]);
});
