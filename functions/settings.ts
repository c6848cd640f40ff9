import * as z from "zod";
import { parseSettings, secureUrlSchema } from "../domain/settings";

const MIN_KEY_LENGTH = 32;

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

/** Stored in Secret Manager. */
const secretsSchema = z.object({
  HASH_KEY: z.string().min(MIN_KEY_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /.+/ }),
  S3_SECRET_ACCESS_KEY: z.string(),
  PUSH_GATEWAY_TOKEN: z.string(),
  TURN_SECRET: z.string(),
});

const settingsSchema = secretsSchema.extend({
  MAIL_FROM: z.email(),
  S3_BUCKET_URL: secureUrlSchema,
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  PUSH_GATEWAY_URL: secureUrlSchema,
  PASSKEY_DOMAIN: z.hostname(),
  PASSKEY_ORIGINS: createListSchema(z.url()),
  // Required, because a call without a relay reveals each member's IP address to the other.
  TURN_URLS: createListSchema(z.string().regex(/^turns?:\S+$/)),
});

export const SECRET_NAMES = Object.keys(secretsSchema.shape);

export function parseServerSettings(environment: Record<string, unknown>) {
  return parseSettings(settingsSchema, environment, "functions/.env.example");
}
