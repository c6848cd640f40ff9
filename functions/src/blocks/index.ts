import type { ServerModule } from "../serverModule";

export const blocksModule: ServerModule = { handlers: {} };
