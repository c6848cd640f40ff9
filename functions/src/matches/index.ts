import type { matchesContract } from "../../../domain/contract/matches";
import type { ServerModule } from "../serverModule";
import { acknowledgeMatch } from "./acknowledgeMatch";
import { listMatchCards } from "./listMatchCards";
import { unmatch } from "./unmatch";

export const matchesModule: ServerModule<typeof matchesContract> = {
  handlers: { listMatchCards, acknowledgeMatch, unmatch },
};
