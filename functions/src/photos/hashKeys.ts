/** Resized and re-encoded copies differ in a few bits; unrelated photos in about half of the 64. */
export const MAX_DUPLICATE_DISTANCE = 4;

const HASH_BIT_COUNT = 64;
/** `MAX_DUPLICATE_DISTANCE` differing bits leave at least two of this many blocks unchanged. */
const BLOCK_COUNT = MAX_DUPLICATE_DISTANCE + 2;

function toBits(hash: string): string[] {
  return [...BigInt(`0x${hash}`).toString(2).padStart(HASH_BIT_COUNT, "0")];
}

/** True if the Hamming distance of two hexadecimal hashes is at most `MAX_DUPLICATE_DISTANCE`. */
export function isNearDuplicate(hash: string, otherHash: string): boolean {
  const otherBits = toBits(otherHash);
  const distance = toBits(hash).filter((bit, index) => bit !== otherBits[index]).length;
  return distance <= MAX_DUPLICATE_DISTANCE;
}

/**
 * Multi-index hashing: returns one key for each pair of blocks of `hash`. Near-duplicates always
 * share a key, so an equality lookup finds them all.
 */
export function computeLookupKeys(hash: string): string[] {
  const bits = toBits(hash);
  // Interleaving spreads the low-frequency bits, which portraits tend to share, over all blocks.
  const blocks = Array.from({ length: BLOCK_COUNT }, (_, blockIndex) => {
    const blockBits = bits.filter((_bit, index) => index % BLOCK_COUNT === blockIndex);
    return `${blockIndex}:${parseInt(blockBits.join(""), 2).toString(16)}`;
  });
  return blocks.flatMap((block, index) =>
    blocks.slice(index + 1).map((laterBlock) => `${block},${laterBlock}`),
  );
}
