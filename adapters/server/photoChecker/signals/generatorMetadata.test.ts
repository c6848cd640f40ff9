import { deflateSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { JPEG_MARKERS } from "../../../../functions/src/images/containers/jpeg";
import { insertPngChunk } from "../../../../functions/src/images/containers/png";
import { joinBytes } from "../../../../test/support/images/bytes";
import { prependExif, prependSegment } from "../../../../test/support/images/jpeg";
import { buildSamsungTrailer, buildXmp } from "../../../../test/support/images/metadata";
import { drawSolidColor } from "../../../../test/support/images/pictures";
import { readPhoto } from "../readers/readPhoto";
import { checkGeneratorMetadata } from "./generatorMetadata";

const PNG = await drawSolidColor(320, 320).png().toBuffer();
const JPEG = await drawSolidColor(320, 320).jpeg().toBuffer();
const PARAMETERS = "a portrait\nSteps: 20, Sampler: Euler a, CFG scale: 7, Seed: 1";

async function findGenerator(file) {
  return checkGeneratorMetadata(await readPhoto(file))[0]?.detail;
}

describe("PNG text", () => {
  it.each([
    ["Stable Diffusion", "parameters", PARAMETERS],
    ["ComfyUI", "prompt", '{"3": {"inputs": {}, "class_type": "KSampler"}}'],
    ["ComfyUI", "workflow", '{"last_node_id": 9, "nodes": []}'],
    ["InvokeAI", "invokeai_metadata", "{}"],
    ["InvokeAI", "Dream", '"a portrait" -s 50 -S 42 -W 512 -H 512'],
    ["NovelAI", "Software", "NovelAI"],
    ["Midjourney", "Description", "a portrait --v 6 Job ID: 00000000-1111-2222-3333-444444444444"],
    ["AIGC label", "AIGC", '{"Label":"1","ContentProducer":"001"}'],
    ["generation settings", "Comment", '{"seed": 1, "steps": 30}'],
  ])("finds %s under the keyword %s", async (expected, keyword, text) => {
    const file = insertPngChunk(PNG, { type: "tEXt", payload: joinBytes(keyword, "\0", text) });
    expect(await findGenerator(file)).toBe(expected);
  });

  it("reads a compressed chunk", async () => {
    const payload = joinBytes("parameters\0\0", deflateSync(PARAMETERS));
    expect(await findGenerator(insertPngChunk(PNG, { type: "zTXt", payload }))).toBe(
      "Stable Diffusion",
    );
  });
});

describe("JPEG metadata", () => {
  it.each([
    [
      "Stable Diffusion",
      { userComment: joinBytes("UNICODE\0", Buffer.from(PARAMETERS, "utf16le")) },
    ],
    ["Grok", { description: `Signature: ${"Ab1/".repeat(20)}` }],
    ["Adobe Firefly", { software: "Adobe Firefly 3" }],
    ["Ideogram", { make: "Ideogram AI" }],
  ])("finds %s in EXIF", async (expected, fields) => {
    expect(await findGenerator(prependExif(JPEG, fields))).toBe(expected);
  });

  it.each([
    ["Google AI", "<photoshop:Credit>Edited with Google AI</photoshop:Credit>"],
    ["Apple Intelligence", "<photoshop:Credit>Apple Photos Clean Up</photoshop:Credit>"],
    ["AIGC label", "<TC260:AIGC>{&quot;ContentProducer&quot;:&quot;001&quot;}</TC260:AIGC>"],
  ])("finds %s in XMP", async (expected, properties) => {
    const file = await drawSolidColor(320, 320).withXmp(buildXmp(properties)).jpeg().toBuffer();
    expect(await findGenerator(file)).toBe(expected);
  });

  it("reads a comment segment", async () => {
    expect(
      await findGenerator(prependSegment(JPEG, JPEG_MARKERS.comment, Buffer.from(PARAMETERS))),
    ).toBe("Stable Diffusion");
  });

  it.each([
    [1, "Galaxy AI"],
    [0, undefined],
  ])("reads Samsung's genAIType %i as %s", async (genAIType, expected) => {
    const trailer = buildSamsungTrailer({
      PhotoEditor_Re_Edit_Data: JSON.stringify({ genAIType }),
    });
    expect(await findGenerator(joinBytes(JPEG, trailer))).toBe(expected);
  });

  it.each([
    "Me at the Midjourney meetup",
    "OpenAI summer party",
    "Not made with ChatGPT",
    "Steps: 20000, a new record",
  ])("ignores the caption %j", async (description) => {
    expect(await findGenerator(prependExif(JPEG, { description }))).toBeUndefined();
  });
});
