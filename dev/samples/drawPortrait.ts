import { createAvatar } from "@dicebear/core";
import * as openPeeps from "@dicebear/open-peeps";
import sharp from "sharp";

type Choice<Key extends "head" | "face" | "facialHair" | "accessories"> = NonNullable<
  openPeeps.Options[Key]
>[number];

const SKIN_COLORS = {
  light: "ffdbb4",
  medium: "edb98a",
  tan: "d08b5b",
  brown: "ae5d29",
  dark: "8a5236",
};

export interface Appearance {
  head: Choice<"head">;
  skin: keyof typeof SKIN_COLORS;
  facialHair?: Choice<"facialHair">;
  glasses?: Choice<"accessories">;
}

const WIDTH = 800;
const HEIGHT = 1000;

const FACES: Choice<"face">[] = ["smile", "calm", "cute", "smile"];
const CLOTHING_COLORS = ["8fa7df", "e78276", "ffcf77", "78c6b0", "e279c7", "9ddadb"];
const HAIR_COLORS = ["2c1b18", "4a312c", "724133", "a55728"];
const GRADIENTS = [
  ["#d0e9e6", "#9ccdc8"],
  ["#fbe1bd", "#f2bd94"],
  ["#dfdbf3", "#b9b1e3"],
  ["#f9d9d6", "#eeaaa8"],
  ["#d6e7f7", "#a5c6e8"],
  ["#e6efcf", "#bfd69b"],
] as const;

function drawFigure(seed: string, appearance: Appearance, pictureIndex: number): string {
  const { head, skin, facialHair, glasses } = appearance;
  return createAvatar(openPeeps, {
    seed,
    size: WIDTH,
    flip: pictureIndex % 2 === 1,
    head: [head],
    face: [FACES[pictureIndex] ?? "smile"],
    skinColor: [SKIN_COLORS[skin]],
    headContrastColor: HAIR_COLORS,
    clothingColor: CLOTHING_COLORS.slice(pictureIndex),
    facialHair: facialHair ? [facialHair] : [],
    facialHairProbability: 100,
    accessories: glasses ? [glasses] : [],
    accessoriesProbability: 100,
    maskProbability: 0,
  }).toString();
}

function drawPortrait(seed: string, appearance: Appearance, pictureIndex: number): Promise<Buffer> {
  const seedSum = Buffer.from(seed).reduce((sum, byte) => sum + byte, 0);
  const [topColor, bottomColor] =
    GRADIENTS[(seedSum + pictureIndex) % GRADIENTS.length] ?? GRADIENTS[0];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <linearGradient id="backdrop" x2="0.5" y2="1">
        <stop stop-color="${topColor}" /><stop offset="1" stop-color="${bottomColor}" />
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#backdrop)" />
      <g transform="translate(0 ${HEIGHT - WIDTH})">${drawFigure(seed, appearance, pictureIndex)}</g>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).webp({ effort: 0 }).toBuffer();
}

/** Draws `count` 4:5 WebP portraits of one person. `seed` picks the colours. */
export function drawPortraits(
  seed: string,
  appearance: Appearance,
  count: number,
): Promise<Buffer[]> {
  return Promise.all(
    Array.from({ length: count }, (_, index) => drawPortrait(seed, appearance, index)),
  );
}
