import { expect, test } from "vitest";
import cities from "../constants/cities.json";
import { CITY_ALIASES } from "../constants/cityAliases";
import { searchCities } from "./searchCities";

test.each([
  ["  SAO   paulo ", "São Paulo"],
  ["Sa\u0303o\u00a0Paulo", "São Paulo"],
  ["lodz", "Łódź"],
  ["İstanbul", "Istanbul"],
  ["zurich", "Zürich"],
  ["München", "Munich"],
  ["London, UK", "London"],
  ["new york, ny", "New York City"],
])("%j finds %s first", (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});

test("a country's name lists its cities", () => {
  const names = searchCities("portugal").map((city) => city.name);
  expect(names).toEqual(expect.arrayContaining(["Lisbon", "Porto"]));
});

test("cities with one name differ by region", () => {
  const regions = searchCities("hyderabad").map((city) => city.region);
  expect(regions).toEqual(["India", "Pakistan"]);
});

test.each(["", "  ", ".*", "zzzz"])("%j finds nothing", (query) => {
  expect(searchCities(query)).toEqual([]);
});

test("every alias belongs to a listed city or country", () => {
  const names = new Set(cities.flatMap((city) => [city.name, ...city.region.split(", ")]));
  expect(Object.keys(CITY_ALIASES).filter((name) => !names.has(name))).toEqual([]);
});
