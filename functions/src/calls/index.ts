import type { ServerModule } from "../serverModule";

export const callsModule: ServerModule = { handlers: {} };
