import * as z from "zod";
import type { SignInToken } from "./auth";
import { defineCallable } from "./defineCallable";
import { timeZoneSchema } from "./fields";

export const MIN_BIRTH_DATE = "1900-01-01";
const MAX_TICKET_LENGTH = 512;

export const ageAndTermsSchema = z.object({
  birthDate: z.iso
    .date({
      error: ({ input }) =>
        input === "" ? "Enter your date of birth." : "Check the day, the month and the year.",
    })
    .refine((birthDate) => birthDate >= MIN_BIRTH_DATE, "Check the year."),
  hasAcceptedTerms: z.boolean().refine(Boolean, "Accept the community rules to carry on."),
});

export const accountsContract = {
  createAccount: defineCallable(
    "public",
    ageAndTermsSchema.extend({
      ticket: z.string().max(MAX_TICKET_LENGTH),
      timeZone: timeZoneSchema,
    }),
  ).withResult<SignInToken>(),
  deleteAccount: defineCallable(
    "account",
    z.object({ isConfirmed: z.literal(true) }),
  ).withResult<void>(),
};
