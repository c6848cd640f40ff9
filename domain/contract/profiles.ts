import * as z from "zod";
import { DISTANCE_LIMITS_KM } from "../bands";
import type { ProfileCard } from "../cards";
import { GENDERS } from "../genders";
import { MAX_AGE, MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH, MIN_AGE } from "../limits";
import { MODES } from "../modes";
import { createTextSchema, hasVisibleCharacter } from "../text";
import { defineCallable, noInputSchema } from "./defineCallable";
import { idSchema } from "./fields";

const ageSchema = z.int().min(MIN_AGE).max(MAX_AGE);

export const profileDetailsSchema = z
  .object({
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH)
      .overwrite((name) => name.replace(/\s+/g, " "))
      .refine(hasVisibleCharacter, "Add the name people should call you."),
    bio: createTextSchema(MAX_BIO_LENGTH),
    gender: z.enum(GENDERS, "Choose the one that fits best."),
    interestedIn: z
      .array(z.enum(GENDERS))
      .overwrite((genders) => [...new Set(genders)])
      .min(1, "Choose at least one."),
    ageMin: ageSchema,
    ageMax: ageSchema,
    maxDistanceKm: z.literal(DISTANCE_LIMITS_KM),
  })
  .refine(({ ageMin, ageMax }) => ageMin <= ageMax, {
    path: ["ageMax"],
    message: "The oldest age can't be below the youngest.",
  });

export type ProfileDetails = z.output<typeof profileDetailsSchema>;

export const profilesContract = {
  chooseMode: defineCallable("member", z.object({ mode: z.enum(MODES) })).withResult<void>(),
  // `profileId` keeps a form left open on another phone from writing into the other mode.
  saveProfile: defineCallable(
    "member",
    z.object({ profileId: idSchema, details: profileDetailsSchema }),
  ).withResult<void>(),
  previewCard: defineCallable("member", noInputSchema).withResult<ProfileCard>(),
  saveLocation: defineCallable(
    "member",
    z.object({
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
      source: z.enum(["gps", "city"]),
    }),
  ).withResult<void>(),
};
