import type { nudgesContract } from "../../../domain/contract/nudges";
import type { ServerModule } from "../serverModule";
import { listNudgesReceived } from "./listNudgesReceived";
import { nudge } from "./nudge";
import { pass } from "./pass";
import { saveTimeZone } from "./saveTimeZone";

export const nudgesModule: ServerModule<typeof nudgesContract> = {
  handlers: { nudge, pass, listNudgesReceived, saveTimeZone },
};
