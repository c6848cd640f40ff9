import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { parseServerSettings, SECRET_NAMES } from "./settings";

const EXAMPLE_TEXT = readFileSync("functions/.env.example", "utf8");

const ENVIRONMENT = {
  ...parseEnv(EXAMPLE_TEXT),
  HASH_KEY: "k".repeat(32),
  SMTP_URL: "smtps://user:password@mail.daylit.example:465",
  S3_SECRET_ACCESS_KEY: "s3-secret",
  PUSH_GATEWAY_TOKEN: "gateway-token",
  TURN_SECRET: "turn-secret",
};

test.each(Object.keys(ENVIRONMENT))("names %s when it is blank", (name) => {
  expect(() => parseServerSettings({ ...ENVIRONMENT, [name]: " " })).toThrow(`${name}: Missing`);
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
  expect(() => parseServerSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

test("keeps an invalid secret out of the error", () => {
  expect(() => parseServerSettings({ ...ENVIRONMENT, SMTP_URL: "user:hunter2@host" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("hunter2") }),
  );
});

test("ignores whitespace around values and list items", () => {
  const environment = { ...ENVIRONMENT, TURN_SECRET: "secret\n", TURN_URLS: "turn:a , turns:b" };
  expect(parseServerSettings(environment)).toMatchObject({
    TURN_SECRET: "secret",
    TURN_URLS: ["turn:a", "turns:b"],
  });
});

test("lists every secret in the example file", () => {
  expect(SECRET_NAMES.filter((name) => !EXAMPLE_TEXT.includes(name))).toEqual([]);
});
