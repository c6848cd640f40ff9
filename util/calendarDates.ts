/** Returns the instant that represents the `YYYY-MM-DD` date `calendarDate` in a UTC picker. */
export function toUtcNoon(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00Z`);
}

/** Returns the `YYYY-MM-DD` date of `instant` in UTC. */
export function toCalendarDate(instant: Date): string {
  return instant.toISOString().slice(0, "YYYY-MM-DD".length);
}

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function toLocalCalendarDate(instant: Date): string {
  const utcMs = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return toCalendarDate(new Date(utcMs));
}

/** "14 May 1996", in every time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return toUtcNoon(calendarDate).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    year: "numeric",
    timeZone: "UTC",
  });
}

/** Joins typed parts as `YYYY-MM-DD` without validating them. */
export function joinDateParts({ day, month, year }: Record<"day" | "month" | "year", string>) {
  return [year, month, day].map((part) => part.trim().padStart(2, "0")).join("-");
}
