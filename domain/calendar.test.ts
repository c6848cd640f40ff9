import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { getLocalDate, getNextDay, getNextWeek, getWeekEndMs, getWeekKey } from "./calendar";
import { DAY_MS, HOUR_MS } from "./time";

const UTC_PLUS_14 = "Pacific/Kiritimati";
const UTC_MINUS_11 = "Pacific/Pago_Pago";

// Santiago changes its clocks at midnight, and Lord Howe by 30 minutes.
const zones = fc.constantFrom(
  UTC_PLUS_14,
  UTC_MINUS_11,
  "Europe/Lisbon",
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
);
const times = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2033, 0) });

function assertProperty(property) {
  fc.assert(property, { seed: 1, numRuns: 150, unbiased: true });
}

function formatLocalTime(timeMs, timeZone) {
  const options = { timeZone, weekday: "short", hour: "2-digit", minute: "2-digit" };
  return new Date(timeMs).toLocaleString("en-GB", options);
}

describe("weeks", () => {
  test.for([
    ["2027-01-01T12:00:00Z", "UTC", "2026-W53"],
    ["2024-12-30T00:00:00Z", "UTC", "2025-W01"],
    ["2027-01-03T10:00:00Z", UTC_PLUS_14, "2027-W01"],
    ["2027-01-04T10:59:59Z", UTC_MINUS_11, "2026-W53"],
  ])("%s in %s is in %s", ([time, zone, weekKey]) => {
    expect(getWeekKey(Date.parse(time), zone)).toBe(weekKey);
  });

  test.for([
    ["2027-03-22T00:00:00Z", 167],
    ["2027-10-24T23:00:00Z", 169],
  ])("the Lisbon week from %s has a clock change and lasts %i hours", ([start, hourCount]) => {
    const startMs = Date.parse(start);
    expect(getWeekEndMs(startMs, "Europe/Lisbon") - startMs).toBe(hourCount * HOUR_MS);
  });

  test("a week ends on Monday at 00:00 local time", () => {
    assertProperty(
      fc.property(times, zones, (timeMs, zone) => {
        expect(formatLocalTime(getWeekEndMs(timeMs, zone), zone)).toBe("Mon 00:00");
      }),
    );
  });

  test("the week key increases exactly at the end of the week", () => {
    assertProperty(
      fc.property(times, zones, (timeMs, zone) => {
        const endMs = getWeekEndMs(timeMs, zone);
        expect(getWeekKey(endMs - 1, zone)).toBe(getWeekKey(timeMs, zone));
        expect(getWeekKey(endMs, zone) > getWeekKey(timeMs, zone)).toBe(true);
      }),
    );
  });

  test("weeks without a visit are skipped", () => {
    expect(getNextWeek("2026-W53", Date.parse("2027-02-03T00:00:00Z"), "UTC").key).toBe("2027-W05");
  });
});

test("a day ends when the local date changes", () => {
  assertProperty(
    fc.property(times, zones, (timeMs, zone) => {
      const { key, endMs } = getNextDay(null, timeMs, zone);
      expect(getLocalDate(endMs - 1, zone)).toBe(key);
      expect(getLocalDate(endMs, zone) > key).toBe(true);
    }),
  );
});

describe.for([
  { unit: "week", getNextPeriod: getNextWeek, oldKey: "2020-W01", lengthMs: 7 * DAY_MS },
  { unit: "day", getNextPeriod: getNextDay, oldKey: "2020-01-01", lengthMs: DAY_MS },
])("changing the zone at the end of every $unit", ({ getNextPeriod, oldKey, lengthMs }) => {
  const zoneSequences = fc.array(zones, { minLength: 2, maxLength: 8 });
  const periodSequences = fc.tuple(times, zoneSequences).map(([startMs, zoneSequence]) => {
    const periods = [];
    for (const zone of zoneSequence) {
      const previous = periods.at(-1) ?? { key: oldKey, endMs: startMs };
      periods.push(getNextPeriod(previous.key, previous.endMs, zone));
    }
    return periods;
  });

  test("never repeats a key or goes back to an earlier one", () => {
    assertProperty(
      fc.property(periodSequences, (periods) => {
        const keys = periods.map((period) => period.key);
        expect(keys).toEqual([...new Set(keys)].sort());
      }),
    );
  });

  test("gains no more time in total than the 25 hours between the extreme zones", () => {
    assertProperty(
      fc.property(periodSequences, (periods) => {
        const elapsedMs = periods.at(-1).endMs - periods[0].endMs;
        expect((periods.length - 1) * lengthMs - elapsedMs).toBeLessThanOrEqual(25 * HOUR_MS);
      }),
    );
  });
});
