/** Trans women and men are `woman` and `man`: a separate value would let a filter out them. */
export const GENDERS = ["woman", "man", "nonbinary", "genderfluid", "agender", "other"] as const;
export type Gender = (typeof GENDERS)[number];
