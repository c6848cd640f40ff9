/** Far above any real photo, and low enough that a file of empty records is refused quickly. */
const MAX_RECORD_COUNT = 65_536;

export function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new RangeError(`The container has more than ${MAX_RECORD_COUNT} records`);
  }
}
