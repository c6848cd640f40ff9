import { expect, it } from "vitest";
import { buildHeic } from "../../../../test/support/images/heic";
import { APP1, prependSegment, prependXmp } from "../../../../test/support/images/jpeg";
import { buildXmp, getSourceTypeUri } from "../../../../test/support/images/metadata";
import { drawSolidColor } from "../../../../test/support/images/pictures";
import { readPhoto } from "../readers/readPhoto";
import { checkSourceType } from "./sourceType";

const AI_URI = getSourceTypeUri("trainedAlgorithmicMedia");
const AI_FINDINGS = [{ code: "ai_source_type" }];

function buildProperty(term) {
  return `<Iptc4xmpExt:DigitalSourceType>${getSourceTypeUri(term)}</Iptc4xmpExt:DigitalSourceType>`;
}

async function checkXmp(properties, format = "jpeg") {
  const file = await drawSolidColor(320, 320)
    .withXmp(buildXmp(properties))
    .toFormat(format, { effort: 1 })
    .toBuffer();
  return checkSourceType(await readPhoto(file));
}

it.each(["jpeg", "png", "webp", "avif"])("finds an AI source type in a %s", async (format) => {
  expect(await checkXmp(buildProperty("trainedAlgorithmicMedia"), format)).toEqual(AI_FINDINGS);
});

it("finds a generative edit in a JPEG with extended XMP and a gain map", async () => {
  const image = await drawSolidColor(320, 320).withGainMap().jpeg().toBuffer();
  const extension = Buffer.from("http://ns.adobe.com/xmp/extension/".padEnd(80, "\0"));
  const xmp = buildXmp(buildProperty("compositeWithTrainedAlgorithmicMedia"));
  const file = prependXmp(prependSegment(image, APP1, extension), xmp);
  expect(checkSourceType(await readPhoto(file))).toEqual(AI_FINDINGS);
});

it("finds a label that follows the pixels of a PNG", async () => {
  const image = await drawSolidColor(320, 320).png().toBuffer();
  const xmp = Buffer.from(buildXmp(buildProperty("trainedAlgorithmicMedia")));
  expect(checkSourceType(await readPhoto(Buffer.concat([image, xmp])))).toEqual(AI_FINDINGS);
});

it("finds a generative edit in a HEIC", async () => {
  const xmp = buildXmp(buildProperty("compositeWithTrainedAlgorithmicMedia"));
  expect(checkSourceType(await readPhoto(buildHeic({ xmp })))).toEqual(AI_FINDINGS);
});

it.each([
  ["an attribute", `<rdf:Description iptcExt:DigitalSourceType="${AI_URI}"/>`],
  ["a resource", `<iptcExt:DigitalSourceType rdf:resource='${AI_URI}'/>`],
  ["a bare term", "<iptcExt:DigitalSourceType>TrainedAlgorithmicMedia</iptcExt:DigitalSourceType>"],
  ["the name of an AI system", "<iptcExt:AISystemUsed>Any model</iptcExt:AISystemUsed>"],
])("reads a label written as %s", async (_, properties) => {
  expect(await checkXmp(properties)).toEqual(AI_FINDINGS);
});

it.each(["digitalCapture", "computationalCapture", "algorithmicallyEnhanced"])(
  "accepts %s",
  async (term) => {
    expect(await checkXmp(buildProperty(term))).toEqual([]);
  },
);

it("reports a source type that is neither AI nor a capture", async () => {
  expect(await checkXmp(buildProperty("screenCapture"))).toEqual([
    { code: "other_source_type", detail: "screenCapture" },
  ]);
});
