import { expect, test } from "vitest";
import { extractCode } from "./signIn";

test.for([
  " 042 519\n",
  "042-519",
  "042\u00A0519",
  "\u202A042519\u202C",
  "０４２５１９",
  "٠٤٢٥١٩",
  "۰۴۲۵۱۹",
  "Your Daylit code is 042519\n\nIt works once, for the next 10 minutes.",
])("extractCode finds the code in %j", (text) => {
  expect(extractCode(text)).toBe("042519");
});
