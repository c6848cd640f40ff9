import fc from "fast-check";
import { expect, test } from "vitest";
import { calculateAge, getLatestBirthDate } from "./ages";

function createDateArbitrary(min, max) {
  return fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
}

const birthDates = createDateArbitrary("1920-01-01", "2012-12-31");
const ages = fc.integer({ min: 18, max: 99 });

/** `Date.UTC` rolls 29 February of a common year over to 1 March. */
function getBirthday(birthDate, age, dayOffset) {
  const [year, month, day] = birthDate.split("-").map(Number);
  return new Date(Date.UTC(year + age, month - 1, day + dayOffset)).toISOString().slice(0, 10);
}

test.for([
  ["2026-02-28", 17],
  ["2026-03-01", 18],
  ["2028-02-28", 19],
  ["2028-02-29", 20],
])("on %s someone born on 2008-02-29 is %i", ([date, age]) => {
  expect(calculateAge("2008-02-29", date)).toBe(age);
});

test("an age increases on the birthday and not before", () => {
  const property = fc.property(birthDates, ages, (birthDate, age) => {
    expect(calculateAge(birthDate, getBirthday(birthDate, age, -1))).toBe(age - 1);
    expect(calculateAge(birthDate, getBirthday(birthDate, age, 0))).toBe(age);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("getLatestBirthDate admits a birth date from the birthday on", () => {
  const dayOffsets = fc.integer({ min: -2, max: 2 });
  const property = fc.property(birthDates, ages, dayOffsets, (birthDate, age, dayOffset) => {
    const latest = getLatestBirthDate(age, getBirthday(birthDate, age, dayOffset));
    expect(birthDate <= latest).toBe(dayOffset >= 0);
  });
  const examples = [
    ["2008-02-29", 18, -1],
    ["2008-02-29", 18, 0],
    ["2010-03-01", 18, -1],
  ];
  fc.assert(property, { seed: 2, numRuns: 500, examples });
});
