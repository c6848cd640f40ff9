import type { ServerModule } from "../serverModule";

export const modesModule: ServerModule = { handlers: {} };
