/**
 * Returns the age in whole years on `date`. Both parameters are `YYYY-MM-DD` calendar dates.
 * Comparing month and day as text puts a 29 February birthday on 1 March in common years.
 */
export function calculateAge(birthDate: string, date: string): number {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}
