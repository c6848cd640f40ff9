/**
 * Returns the age in whole years on `date`. Both parameters are `YYYY-MM-DD` calendar dates.
 * Comparing month and day as text puts a 29 February birthday on 1 March in common years.
 */
export function calculateAge(birthDate: string, date: string): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}

/**
 * Returns the bound for text comparison: someone is at least `age` on `date` if their birth date
 * sorts at or before it. It can be 29 February of a common year.
 */
export function getLatestBirthDate(age: number, date: string): string {
  return `${Number(date.slice(0, 4)) - age}${date.slice(4)}`;
}
