/** Joins byte arrays and Latin-1 strings. */
export function joinBytes(...parts: (Uint8Array | number[] | string)[]): Buffer {
  return Buffer.concat(
    parts.map((part) =>
      typeof part === "string" ? Buffer.from(part, "latin1") : Buffer.from(part),
    ),
  );
}

/** Encodes `values` as big-endian integers. */
export function encodeUint16(...values: number[]): Buffer {
  return Buffer.from(values.flatMap((value) => [value >>> 8, value]));
}

/** Encodes `values` as big-endian integers. */
export function encodeUint32(...values: number[]): Buffer {
  return encodeUint16(...values.flatMap((value) => [value >>> 16, value]));
}
