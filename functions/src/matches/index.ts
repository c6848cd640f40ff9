import type { ServerModule } from "../serverModule";

export const matchesModule: ServerModule = { handlers: {} };
