import * as z from "zod";
import { MAX_REPORT_NOTES_LENGTH } from "../limits";
import { REPORT_REASONS, type AttachedMessage } from "../reports";
import { createTextSchema } from "../text";
import { defineCallable, noInputSchema } from "./defineCallable";
import { idSchema, matchIdSchema } from "./fields";

/** Holds only what was fixed when the match was made, so it cannot show how the match was lost. */
export interface PastMatch {
  profileId: string;
  /** Null if the account was deleted. */
  displayName: string | null;
  matchedAtMs: number;
}

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, "Choose the reason that fits best."),
  notes: createTextSchema(MAX_REPORT_NOTES_LENGTH).default(""),
});

export const reportsContract = {
  // The result says nothing about the case, which could show that two profiles are one person.
  report: defineCallable("unbanned", reportFormSchema.extend({ profileId: idSchema })).withResult<{
    canBlock: boolean;
  }>(),
  previewReport: defineCallable("member", z.object({ matchId: matchIdSchema })).withResult<
    AttachedMessage[]
  >(),
  listPastMatches: defineCallable("unbanned", noInputSchema).withResult<PastMatch[]>(),
};
