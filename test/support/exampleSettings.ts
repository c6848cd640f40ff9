import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

export const EXAMPLE_FILE_TEXT = readFileSync("functions/.env.example", "utf8");

/** The functions' example file, completed with the secrets that it only describes. */
export const EXAMPLE_SETTINGS = {
  ...parseEnv(EXAMPLE_FILE_TEXT),
  HASH_KEY: "k".repeat(32),
  SMTP_URL: "smtps://user:password@mail.daylit.example:465",
  S3_SECRET_ACCESS_KEY: "s3-secret",
  PUSH_GATEWAY_TOKEN: "gateway-token",
  TURN_SECRET: "turn-secret",
};
