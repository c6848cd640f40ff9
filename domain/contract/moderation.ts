import * as z from "zod";
import { MAX_REPORT_NOTES_LENGTH, MAX_SUSPENSION_DAYS } from "../limits";
import type {
  LoggedDecision,
  Page,
  QueuedReport,
  ReportCase,
  ReportCounts,
  ReportOutcome,
} from "../moderation";
import { REPORT_REASONS } from "../reports";
import { createTextSchema, hasVisibleCharacter } from "../text";
import { authContract } from "./auth";
import { defineCallable, noInputSchema } from "./defineCallable";
import { idSchema, timeMsSchema } from "./fields";

const timeCursorSchema = z.object({ timeMs: timeMsSchema, id: idSchema });
const queueCursorSchema = timeCursorSchema.extend({ priority: z.int() });

export type TimeCursor = z.output<typeof timeCursorSchema>;
export type QueueCursor = z.output<typeof queueCursorSchema>;

const decisionNoteSchema = createTextSchema(MAX_REPORT_NOTES_LENGTH).refine(
  hasVisibleCharacter,
  "Say why, for the next moderator.",
);

export const decisionFormSchema = z.object({
  note: decisionNoteSchema,
  reason: z.enum(REPORT_REASONS),
  dayCount: z.int().min(1).max(MAX_SUSPENSION_DAYS),
});

/** Normalizes an address exactly as sign-in does. */
export const sanctionSearchSchema = authContract.sendSignInCode.input;

const { reason, dayCount } = decisionFormSchema.shape;
const caseNoteSchema = z.object({ reportId: idSchema, note: decisionNoteSchema });
// `submissionCount` is what the moderator saw, so that the server can detect a later submission.
const reviewSchema = caseNoteSchema.extend({ submissionCount: z.int().min(1) });

export const moderationContract = {
  countReports: defineCallable("moderator", noInputSchema).withResult<ReportCounts>(),
  listReports: defineCallable(
    "moderator",
    z.object({ cursor: queueCursorSchema.nullish() }),
  ).withResult<Page<QueuedReport, QueueCursor>>(),
  getReportCase: defineCallable(
    "moderator",
    z.object({ reportId: idSchema, submissionIndex: z.int().min(0).default(0) }),
  ).withResult<ReportCase>(),
  decideReport: defineCallable(
    "moderator",
    z.discriminatedUnion("action", [
      reviewSchema.extend({ action: z.literal("dismiss") }),
      reviewSchema.extend({ action: z.enum(["warn", "ban"]), reason }),
      reviewSchema.extend({ action: z.literal("suspend"), reason, dayCount }),
    ]),
  ).withResult<void>(),
  liftSanction: defineCallable("moderator", caseNoteSchema).withResult<void>(),
  listDecisions: defineCallable(
    "moderator",
    z.object({ cursor: timeCursorSchema.nullish() }),
  ).withResult<Page<LoggedDecision, TimeCursor>>(),
  // An appeal arrives by e-mail, so the address is the only available identifier.
  findSanctions: defineCallable("moderator", sanctionSearchSchema).withResult<ReportOutcome[]>(),
  acknowledgeWarning: defineCallable("member", noInputSchema).withResult<void>(),
};
