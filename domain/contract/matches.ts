import * as z from "zod";
import type { ProfileCard } from "../cards";
import { defineCallable, noInputSchema } from "./defineCallable";
import { matchIdSchema } from "./fields";

/** The other person's card for each active match, keyed by match id. */
export type MatchCards = Record<string, ProfileCard>;

const matchSchema = z.object({ matchId: matchIdSchema });

export const matchesContract = {
  listMatchCards: defineCallable("member", noInputSchema).withResult<MatchCards>(),
  acknowledgeMatch: defineCallable("member", matchSchema).withResult<void>(),
  unmatch: defineCallable("unbanned", matchSchema).withResult<void>(),
};
