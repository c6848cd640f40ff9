/** Matches any of `names`, which are regular expressions, as whole words. */
function buildNamePattern(names: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${names.join("|")})(?![a-z])`, "i");
}

// prettier-ignore
export const AI_GENERATORS = buildNamePattern([
  "Midjourney", "DALL.?E", "ChatGPT", "OpenAI", "GPT.?(?:4o|image)", "Adobe.Firefly", "Google AI",
  "Google (?:Gemini|Imagen)", "Stable.?Diffusion", "SDXL", "Stability.?AI", "DreamStudio",
  "ComfyUI", "AUTOMATIC1111", "InvokeAI", "Fooocus", "SwarmUI", "NovelAI", "Draw Things",
  "DiffusionBee", "Ideogram", "Leonardo.?AI", "Black Forest Labs", "FLUX\\.\\d", "Recraft", "Grok",
  "Meta AI", "Bing Image Creator", "Image Playground", "Apple Photos (?:Clean Up|Generative Edit)",
  "Dreamina", "Seedream", "Doubao", "Jimeng", "Kling.?AI", "NightCafe", "Civitai", "Artbreeder",
  "FaceFusion", "DeepFaceLab", "KusArt",
]);

// prettier-ignore
export const BEAUTY_APPS = buildNamePattern([
  "Facetune", "FaceApp", "Meitu", "美图", "美圖", "美颜", "美顏", "BeautyPlus", "BeautyCam",
  "MakeupPlus", "AirBrush", "YouCam.?(?:Perfect|Makeup)", "Perfect365", "^B612(?!\\d)", "^SNOW",
  "^SODA", "Ulike", "轻颜", "醒图", "Xingtu", "Faceu", "Pitu", "天天P图", "Cymera", "Sweet.?Selfie",
  "Candy.?Camera", "Lensa", "Remini", "Peachy", "RetouchMe", "Bodytune", "PrettyUp", "FaceLab",
  "PortraitPro(?:fessional)?", "Portrait Professional", "Portraiture", "Evoto",
]);

// prettier-ignore
export const GENERAL_EDITORS = buildNamePattern([
  "Photoshop", "Lightroom", "Camera Raw", "GIMP", "Snapseed", "VSCO", "PicsArt", "Canva",
  "Pixelmator", "Photomator", "Affinity", "Luminar", "Capture One", "darktable", "RawTherapee",
  "DxO", "Topaz", "Paint\\.NET", "PaintShop", "Photopea", "Pixlr", "Fotor", "Polarr", "PhotoRoom",
  "PhotoScape", "PhotoDirector", "Photo Editor", "Krita", "Instagram", "Picasa", "Google Photos",
  "ImageMagick",
]);

/** Returns the first name of `pattern` that occurs in `toolNames`. */
export function findToolName(toolNames: string[], pattern: RegExp): string | undefined {
  return toolNames.map((toolName) => pattern.exec(toolName)?.[0]).find(Boolean);
}

const CREDIT_PREFIX = /^(?:made|created|generated|imagined|edited|processed) (?:with|by|using) /i;

/**
 * Returns the tool that one of `comments` credits, as in "Made with Google AI".
 * A caption that only mentions a tool does not count.
 */
export function findCreditedTool(comments: string[], pattern: RegExp): string | undefined {
  return comments
    .filter((comment) => CREDIT_PREFIX.test(comment))
    .map((comment) => pattern.exec(comment.replace(CREDIT_PREFIX, "")))
    .find((match) => match?.index === 0)?.[0];
}
