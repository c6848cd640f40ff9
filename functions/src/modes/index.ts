import type { modesContract } from "../../../domain/contract/modes";
import type { ServerModule } from "../serverModule";
import { switchMode } from "./switchMode";

export const modesModule: ServerModule<typeof modesContract> = { handlers: { switchMode } };
