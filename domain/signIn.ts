import { SIGN_IN_CODE_LENGTH } from "./limits";

/** Number pads in Arabic and Persian locales type these. Each block's zero is a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SEPARATORS = /[\s\p{Dash}\p{Cf}]/gu;

/** Converts the digits of `text` to ASCII and removes spaces, dashes and invisible marks. */
export function normalizeCode(text: string): string {
  return text
    .normalize("NFKC")
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(SEPARATORS, "");
}

/** Returns the code, or its prefix, from typed input or from a pasted sentence that contains it. */
export function extractCode(text: string): string {
  return normalizeCode(text).replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
