const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a Park-Miller generator, so that the non-negative integer `seed` reproduces a run. */
export function createRandom(seed) {
  let state = ((seed + 1) * MULTIPLIER) % MODULUS;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextInteger(min, max) {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextGaussian: () =>
      Math.sqrt(-2 * Math.log(nextFraction())) * Math.cos(2 * Math.PI * nextFraction()),
    nextUuid: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => nextInteger(0, 15).toString(16)),
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
    /** Picks from `[value, weight]` pairs. */
    pickWeighted(pairs) {
      let threshold = nextFraction() * pairs.reduce((sum, [, weight]) => sum + weight, 0);
      for (const [value, weight] of pairs) {
        threshold -= weight;
        if (threshold <= 0) return value;
      }
      return pairs.at(-1)[0];
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, rank: nextFraction() }))
        .sort((first, second) => first.rank - second.rank)
        .map(({ item }) => item),
  };
}
