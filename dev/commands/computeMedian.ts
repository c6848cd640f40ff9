/** Returns the upper median, or 0 if `values` is empty. */
export function computeMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
