import { drawPortraits } from "../../dev/samples/drawPortrait";
import { SAMPLES } from "../../dev/samples/samples";

/** Draws `pictureCount` WebP portraits of one person, who looks like the sample named `name`. */
export function drawPictures(name = "Maya", pictureCount = 1) {
  const { appearance } =
    SAMPLES.find(({ displayName }) => displayName === name) ??
    SAMPLES[name.length % SAMPLES.length];
  return drawPortraits(name, appearance, pictureCount);
}
