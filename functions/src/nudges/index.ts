import type { ServerModule } from "../serverModule";

export const nudgesModule: ServerModule = { handlers: {} };
