import type { ServerSettings } from "../interfaces";
import { computeKeyedHash } from "../keyedHash";

const HEX_DIGIT_COUNT = 12;

/**
 * Returns a uniform number in [0, 1) that depends only on `seed`. It is keyed, because a member
 * who could recompute the draw would identify nudgers as the cards that do not fit it.
 */
export function getSeededFraction(settings: ServerSettings, seed: string): number {
  const digits = computeKeyedHash(settings, "draw", seed).slice(0, HEX_DIGIT_COUNT);
  return parseInt(digits, 16) / 16 ** HEX_DIGIT_COUNT;
}

/** Returns `items` in a random order that depends only on `seed` and their profile ids. */
export function shuffleBySeed<Item extends { profileId: string }>(
  settings: ServerSettings,
  seed: string,
  items: Item[],
): Item[] {
  return items
    .map((item) => ({ item, rank: getSeededFraction(settings, `${seed}/${item.profileId}`) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
