import { accountsModule } from "./accounts";
import { authModule } from "./auth";
import { blocksModule } from "./blocks";
import { callsModule } from "./calls";
import { discoveryModule } from "./discovery";
import { matchesModule } from "./matches";
import { messagesModule } from "./messages";
import { moderationModule } from "./moderation";
import { modesModule } from "./modes";
import { notificationsModule } from "./notifications";
import { nudgesModule } from "./nudges";
import { passkeysModule } from "./passkeys";
import { photosModule } from "./photos";
import { profilesModule } from "./profiles";
import { reportsModule } from "./reports";
import type { Handlers, Job, ServerModule } from "./serverModule";

export const modules: ServerModule[] = [
  accountsModule,
  authModule,
  blocksModule,
  callsModule,
  discoveryModule,
  matchesModule,
  messagesModule,
  moderationModule,
  modesModule,
  notificationsModule,
  nudgesModule,
  passkeysModule,
  photosModule,
  profilesModule,
  reportsModule,
];

/** Complete, because each module's type requires a handler for each callable of its contract. */
export const handlers = Object.fromEntries(
  modules.flatMap((module) => Object.entries(module.handlers)),
) as Handlers;

export const jobs: Record<string, Job> = Object.fromEntries(
  modules.flatMap((module) => Object.entries(module.jobs ?? {})),
);
