import type { ProfileCard } from "../cards";
import { defineCallable, noInputSchema } from "./defineCallable";
import type { NudgeAllowance } from "./nudges";

export interface Batch {
  /** Today's unanswered cards, in display order. */
  cards: ProfileCard[];
  /** How many people were drawn today, answered ones included. */
  drawnCount: number;
  /** True if the search stopped at its read limit. Calling again continues from its cursor. */
  isSearching: boolean;
  nextBatchAtMs: number;
  allowance: NudgeAllowance;
}

export const discoveryContract = {
  buildBatch: defineCallable("member", noInputSchema).withResult<Batch>(),
};
