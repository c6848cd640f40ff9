import type { ServerModule } from "../serverModule";

export const discoveryModule: ServerModule = { handlers: {} };
