import type { discoveryContract } from "../../../domain/contract/discovery";
import type { ServerModule } from "../serverModule";
import { buildBatch } from "./buildBatch";

export const discoveryModule: ServerModule<typeof discoveryContract> = { handlers: { buildBatch } };
