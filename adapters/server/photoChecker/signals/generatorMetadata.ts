import type { PhotoMetadata } from "../readers/metadata";
import type { Photo } from "../readers/readPhoto";
import { readXmpValues } from "../readers/xmp";
import type { Finding } from "../scoring";
import { AI_GENERATORS, findCreditedTool, findToolName } from "./toolNames";

/** A comment is a generator's record if it matches every pattern of an entry. */
const COMMENT_FORMATS: [generator: string, ...patterns: RegExp[]][] = [
  ["Stable Diffusion", /\bSteps: \d+, /, /\b(Sampler|CFG scale|Seed): /],
  ["ComfyUI", /"class_type"\s*:/, /"inputs"\s*:/],
  ["ComfyUI", /"last_node_id"\s*:/, /"nodes"\s*:/],
  ["InvokeAI", /" -s \d+ -S \d+ -W \d+/],
  ["Midjourney", /\bJob ID: [\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/],
  ["Apple Intelligence", /^Apple (Photos Clean Up|Photos Generative Edit|Image Playground)/],
  ["Grok", /^Signature: [A-Za-z\d+/]{64}/],
  ["AI label", /^(AI.generated( image)?|(made|created|generated|imagined) (with|by) AI)\.?$/i],
  ["AIGC label", /"Label\\?"\s*:/, /"ContentProducer\\?"\s*:/],
  [
    "generation settings",
    /"(seed|prompt|negative_?prompt)"\s*:/i,
    /"(steps|num_inference_steps|sampler(_name)?|cfg_?scale|guidance_scale)"\s*:/i,
  ],
  ["generation settings", /^ *prompt: /im, /^ *(seed|steps): \d+/im],
  ["generation settings", /"prompt"\s*:/i, /(text|txt|image|img)[_-]?(2|to)[_-]?(image|img)/i],
];

const PNG_KEYWORDS = new Map([
  ["invokeai_metadata", "InvokeAI"],
  ["invokeai_graph", "InvokeAI"],
  ["sd-metadata", "InvokeAI"],
  ["fooocus_scheme", "Fooocus"],
  ["use_stable_diffusion_model", "Easy Diffusion"],
  ["negative_prompt", "generation settings"],
  ["num_inference_steps", "generation settings"],
]);

const SAMSUNG_GENERATIVE_EDIT = /genAIType\\*"\s*:\s*[1-9]/;

function findCommentFormat(comment: string): string | undefined {
  return COMMENT_FORMATS.find(([, ...patterns]) =>
    patterns.every((pattern) => pattern.test(comment)),
  )?.[0];
}

function findGenerator(metadata: PhotoMetadata): string | undefined {
  const { camera, toolNames, comments, pngKeywords, xmp, samsungTrailer } = metadata;
  const samsungEdit = samsungTrailer.get("PhotoEditor_Re_Edit_Data")?.toString() ?? "";
  if (SAMSUNG_GENERATIVE_EDIT.test(samsungEdit)) return "Galaxy AI";
  // China's labelling standard (TC260), which generators and phone galleries there follow.
  if (readXmpValues(xmp, "AIGC").some((label) => label.includes("ContentProducer"))) {
    return "AIGC label";
  }
  return (
    findToolName([...toolNames, camera.make], AI_GENERATORS) ??
    findCreditedTool(comments, AI_GENERATORS) ??
    pngKeywords.map((keyword) => PNG_KEYWORDS.get(keyword)).find(Boolean) ??
    comments.map(findCommentFormat).find(Boolean)
  );
}

export function checkGeneratorMetadata({ metadata }: Photo): Finding[] {
  const generator = findGenerator(metadata);
  return generator ? [{ code: "ai_metadata", detail: generator }] : [];
}
