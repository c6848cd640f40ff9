/** Makers whose files are built alike. "other" is mostly dedicated cameras. */
export type MakerFamily = "apple" | "google" | "samsung" | "android" | "other";

const MAKER_PATTERNS: [MakerFamily, RegExp][] = [
  ["apple", /^apple/i],
  ["google", /^google/i],
  ["samsung", /^samsung/i],
  ["android", /^(xiaomi|redmi|poco|huawei|honor|oppo|oneplus|realme|vivo|iqoo|nothing|moto)/i],
  ["android", /^(lg|htc|hmd|nokia|asus|lenovo|zte|nubia|meizu|tcl|tecno|infinix|fairphone)/i],
  // Sony's phones write "Sony", and its cameras "SONY".
  ["android", /^Sony/],
];

export function getMakerFamily(make: string): MakerFamily {
  return MAKER_PATTERNS.find(([, pattern]) => pattern.test(make))?.[0] ?? "other";
}
