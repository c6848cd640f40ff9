import * as z from "zod";
import { parseSettings, secureUrlSchema } from "./domain/settings";

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FUNCTIONS_URL: secureUrlSchema.transform((url) => url.replace(/\/+$/, "")),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
  EXPO_PUBLIC_PASSKEY_DOMAIN: z.hostname(),
});

export function readAppSettings() {
  // Expo inlines a variable only where it is read by its full name.
  const environment: Record<string, unknown> = {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    EXPO_PUBLIC_PASSKEY_DOMAIN: process.env.EXPO_PUBLIC_PASSKEY_DOMAIN,
  };
  return parseSettings(settingsSchema, environment, ".env.example");
}
