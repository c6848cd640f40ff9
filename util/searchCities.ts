import cities from "../constants/cities.json";
import { CITY_ALIASES } from "../constants/cityAliases";

export type City = (typeof cities)[number];

const MAX_RESULT_COUNT = 30;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ł: "l", ø: "o", đ: "d", ı: "i", ß: "ss", æ: "ae" };

function splitWords(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’‘.]/gu, "")
    .replace(/\p{L}/gu, (letter) => BASE_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== "");
}

function buildIndex() {
  return cities.map((city) => {
    const names = [city.name, ...city.region.split(", ")];
    const aliases = names.map((name) => CITY_ALIASES[name] ?? "");
    const words = splitWords([...names, ...aliases].join(" "));
    return { city, words, name: splitWords(city.name).join(" ") };
  });
}

let index: ReturnType<typeof buildIndex> | undefined;

/**
 * Returns the cities in which every word of `query` starts a word of the name or region. Names
 * that start with `query` come first; otherwise the order is by population.
 */
export function searchCities(query: string): City[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];

  index ??= buildIndex();
  const getRank = (name: string) => (name.startsWith(queryWords.join(" ")) ? 0 : 1);
  return index
    .filter(({ words }) =>
      queryWords.every((prefix) => words.some((word) => word.startsWith(prefix))),
    )
    .sort((first, second) => getRank(first.name) - getRank(second.name))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => city);
}
