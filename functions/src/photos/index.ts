import type { ServerModule } from "../serverModule";

export const photosModule: ServerModule = { handlers: {} };
