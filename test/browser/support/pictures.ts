import { drawPortrait } from "../../../dev/samples/drawPortrait";

const APPEARANCES = {
  Maya: { head: "longCurly", skin: "tan" },
  Theo: { head: "short4", skin: "medium" },
  Inês: { head: "bun", skin: "light" },
  Sam: { head: "twists", skin: "brown" },
};

/** Draws `pictureCount` WebP portraits of one person. */
export function drawPictures(name = "Maya", pictureCount = 1) {
  const appearances = Object.values(APPEARANCES);
  const appearance = APPEARANCES[name] ?? appearances[name.length % appearances.length];
  return Promise.all(
    Array.from({ length: pictureCount }, (_, index) => drawPortrait(name, appearance, index)),
  );
}
