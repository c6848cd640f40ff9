/** Trans women and men are `woman` and `man`: a separate value would disclose that they are trans. */
export const GENDERS = ["woman", "man", "nonbinary", "genderfluid", "agender", "other"] as const;
export type Gender = (typeof GENDERS)[number];
