import * as z from "zod";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Ids become document paths, so their schemas admit no separator. */
export const idSchema = z.uuid();
export const matchIdSchema = z.string().regex(/^[0-9a-f-]{36}_[0-9a-f-]{36}$/);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone);
export const platformSchema = z.enum(["ios", "android", "web"]);

/** Epoch milliseconds up to the latest time that a Firestore timestamp can hold. */
export const timeMsSchema = z.int().min(0).max(Date.parse("9999-12-31T23:59:59Z"));
