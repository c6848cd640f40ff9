import { expect, test } from "vitest";
import { EXAMPLE_FILE_TEXT, EXAMPLE_SETTINGS } from "../test/support/exampleSettings";
import { parseServerSettings, SECRET_NAMES } from "./settings";

function parseWithOverrides(overrides) {
  return parseServerSettings({ ...EXAMPLE_SETTINGS, ...overrides });
}

test.each(Object.keys(EXAMPLE_SETTINGS))("names %s when it is blank", (name) => {
  expect(() => parseWithOverrides({ [name]: " " })).toThrow(`${name}: Missing`);
});

test.each([
  ["HASH_KEY", "short"],
  ["SMTP_URL", "smtp://"],
  ["SMTP_URL", "mail.daylit.example:587"],
  ["S3_BUCKET_URL", "http://storage.daylit.example/media"],
  ["PUSH_GATEWAY_URL", "http://localhost.daylit.example"],
  ["PASSKEY_DOMAIN", "https://daylit.example"],
  ["TURN_URLS", "stun:relay.daylit.example"],
])("rejects %s=%s", (name, value) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(`${name}: `);
});

test("keeps an invalid secret out of the error", () => {
  expect(() => parseWithOverrides({ SMTP_URL: "user:hunter2@host" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("hunter2") }),
  );
});

test("ignores whitespace around values and list items", () => {
  const overrides = { TURN_SECRET: "secret\n", TURN_URLS: "turn:a , turns:b" };
  expect(parseWithOverrides(overrides)).toMatchObject({
    TURN_SECRET: "secret",
    TURN_URLS: ["turn:a", "turns:b"],
  });
});

test("lists every secret in the example file", () => {
  expect(SECRET_NAMES.filter((name) => !EXAMPLE_FILE_TEXT.includes(name))).toEqual([]);
});
