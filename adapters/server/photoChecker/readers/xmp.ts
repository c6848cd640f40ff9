/**
 * Returns the values of `property` in any namespace, written as an attribute, an element, a
 * resource or the first item of a list. Generators write XMP that XML parsers refuse.
 */
export function readXmpValues(xmp: string, property: string): string[] {
  const attribute = String.raw`(?:\s+rdf:resource)?\s*=\s*(?:"([^"<]*)"|'([^'<]*)')`;
  const element = String.raw`(?:\s[^<>]{0,200})?>(?:\s*<rdf:\w+[^<>]{0,200}>){0,2}([^<]*)`;
  const pattern = new RegExp(`:${property}(?:${attribute}|${element})`, "g");
  return [...xmp.matchAll(pattern)]
    .map((match) => (match[1] ?? match[2] ?? match[3] ?? "").trim())
    .filter((value) => value !== "");
}
