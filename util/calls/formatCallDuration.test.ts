import { expect, test } from "vitest";
import { formatCallDuration } from "./formatCallDuration";

test.for([
  [-200, "00:00"],
  [59_999, "00:59"],
  [134_000, "02:14"],
  [3_734_000, "1:02:14"],
])("formats %i ms as %s", ([durationMs, expected]) => {
  expect(formatCallDuration(durationMs)).toBe(expected);
});
