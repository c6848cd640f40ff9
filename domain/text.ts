import * as z from "zod";

/** C0 and C1 controls except tab and line feed, bidirectional overrides, and lone surrogates. */
const UNSAFE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\u200B\uFEFF]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Counts code points, so that an emoji outside the BMP is one character rather than two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

/** Gives typed and pasted text one form: NFC, `\n` line ends, no control characters, trimmed. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(UNSAFE_CHARACTERS, "").normalize("NFC").trim();
}

/** Builds the schema of a member's free text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use ${maxLength.toLocaleString("en")} characters or fewer.`,
    );
}
