import { expect, test } from "vitest";
import { hashVisitor } from "./hashVisitor";

const hashIpAddress = (ipAddress) => hashVisitor({ hashKey: "key" }, { ipAddress });

test.for([
  ["2001:db8:1:2::1", "2001:0db8:1:2:ffff::9"],
  ["192.0.2.1", "::ffff:192.0.2.1"],
])("counts %s and %s as one caller", ([first, second]) => {
  expect(hashIpAddress(first)).toBe(hashIpAddress(second));
});

test.for([
  ["2001:db8:1:2::1", "2001:db8:1:3::1"],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2"],
  ["192.0.2.1", "unknown"],
])("counts %s and %s as two callers", ([first, second]) => {
  expect(hashIpAddress(first)).not.toBe(hashIpAddress(second));
});
