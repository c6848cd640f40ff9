import type { ServerModule } from "../serverModule";

export const passkeysModule: ServerModule = { handlers: {} };
