import type { blocksContract } from "../../../domain/contract/blocks";
import type { ServerModule } from "../serverModule";
import { block } from "./block";
import { listBlocks } from "./listBlocks";
import { unblock } from "./unblock";

export const blocksModule: ServerModule<typeof blocksContract> = {
  handlers: { block, unblock, listBlocks },
};
