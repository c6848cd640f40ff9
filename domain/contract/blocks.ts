import * as z from "zod";
import { defineCallable, noInputSchema } from "./defineCallable";
import { idSchema } from "./fields";

export interface BlockedProfile {
  profileId: string;
  /** The name at the time of the block. */
  displayName: string;
  blockedAtMs: number;
}

const targetSchema = z.object({ profileId: idSchema });

export const blocksContract = {
  block: defineCallable("unbanned", targetSchema).withResult<void>(),
  unblock: defineCallable("member", targetSchema).withResult<void>(),
  listBlocks: defineCallable("unbanned", noInputSchema).withResult<BlockedProfile[]>(),
};
