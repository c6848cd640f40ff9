import sharp, { type Sharp } from "sharp";

export const PICTURE_SIZE = { width: 480, height: 640 };

/** Shaded enough for the face and person models to take it for a photo. */
const PORTRAIT = `
  <filter id="soft"><feGaussianBlur stdDeviation="2.5"/></filter>
  <radialGradient id="skin">
    <stop offset="0.4" stop-color="#e6b594"/><stop offset="1" stop-color="#b57c5c"/>
  </radialGradient>
  <rect width="480" height="640" fill="#b9c6cc"/>
  <g filter="url(#soft)">
    <path d="M30 640Q40 460 190 425H290Q440 460 450 640Z" fill="#27364f"/>
    <path d="M198 340H282L290 430L240 490L190 430Z" fill="#b07858"/>
    <ellipse cx="240" cy="210" rx="108" ry="118" fill="#33231a"/>
    <ellipse cx="240" cy="262" rx="92" ry="122" fill="url(#skin)"/>
    <path d="M175 222Q200 208 224 221M256 221Q280 208 305 222"
      stroke="#40291c" stroke-width="7" fill="none"/>
    <path d="M182 246Q201 231 220 246Q201 256 182 246M260 246Q279 231 298 246Q279 256 260 246"
      fill="#eee" stroke="#533" stroke-width="3"/>
    <circle cx="201" cy="244" r="8" fill="#211"/><circle cx="279" cy="244" r="8" fill="#211"/>
    <path d="M231 255L222 296Q240 308 258 296" stroke="#a06a4c" stroke-width="6" fill="none"/>
    <path d="M206 328Q240 318 274 328Q240 352 206 328" fill="#9c4a45"/>
  </g>`;

const SCENES = {
  portrait: PORTRAIT,
  backOfHead: `${PORTRAIT}<ellipse cx="240" cy="245" rx="106" ry="135" fill="#33231a" filter="url(#soft)"/>`,
  blankFace: `${PORTRAIT}<ellipse cx="240" cy="262" rx="88" ry="116" fill="url(#skin)"/>`,
  landscape: `
    <rect width="480" height="640" fill="#7db4e6"/>
    <circle cx="370" cy="110" r="50" fill="#fff3c4"/>
    <path d="M0 380L130 210L290 420L380 330L480 400V640H0Z" fill="#46525c"/>
    <rect y="470" width="480" height="170" fill="#79b356"/>`,
};

export type Scene = keyof typeof SCENES;

export function drawScene(scene: Scene): Sharp {
  const { width, height } = PICTURE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${SCENES[scene]}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

export function drawSolidColor(width: number, height: number, background = "grey"): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns the RGB value at a position given as fractions of the width and height. */
export async function readPixel(file: Buffer, x = 0.5, y = 0.5): Promise<number[]> {
  const { data, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}
