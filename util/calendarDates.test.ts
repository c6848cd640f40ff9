import { afterEach, describe, expect, test, vi } from "vitest";
import { formatCalendarDate, joinDateParts, toCalendarDate, toUtcNoon } from "./calendarDates";

afterEach(() => vi.unstubAllEnvs());

// Kiritimati skipped 31 December 1994, so no local `Date` can represent that day there.
describe.for(["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Sao_Paulo"])(
  "in %s",
  (timeZone) => {
    test("a date survives the round trip through the picker", () => {
      vi.stubEnv("TZ", timeZone);
      expect(toCalendarDate(toUtcNoon("1994-12-31"))).toBe("1994-12-31");
    });

    test("a date is displayed as the same day", () => {
      vi.stubEnv("TZ", timeZone);
      expect(formatCalendarDate("1994-12-31")).toBe("31 December 1994");
    });
  },
);

test("joinDateParts pads and trims what was typed", () => {
  expect(joinDateParts({ day: " 4", month: "5 ", year: "1996" })).toBe("1996-05-04");
});
