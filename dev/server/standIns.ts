import { readFileSync } from "node:fs";
import { createPhotoChecker } from "../../adapters/server/photoChecker";
import type { Clock, ServerAdapters } from "../../functions/src/interfaces";
import { readMedia } from "../../functions/src/photos/readMedia";
import { APP_URL, DESK_URL } from "../addresses";
import { createConfigurableChecker } from "./configurableChecker";
import { createDiskMediaStore, type DiskMediaOptions } from "./diskMediaStore";
import { createRecordingMailer } from "./recordingMailer";
import { createRecordingPushService } from "./recordingPushService";
import type { StatePaths } from "./statePaths";

export const MEDIA_ROUTE = "/media";

const clock: Clock = { now: Date.now };

export function getDiskMediaOptions(paths: StatePaths): DiskMediaOptions {
  return {
    directory: paths.media,
    baseUrl: `${DESK_URL}${MEDIA_ROUTE}`,
    signingKey: readFileSync(paths.secretKey, "utf8"),
    clock,
  };
}

export function createStandIns(paths: StatePaths): ServerAdapters {
  const mediaStore = createDiskMediaStore(getDiskMediaOptions(paths));
  const realChecker = createPhotoChecker((path) => readMedia(mediaStore, path));
  return {
    photoChecker: createConfigurableChecker(paths.checkerMode, realChecker),
    mediaStore,
    pushService: createRecordingPushService(paths.pushes, clock),
    mailer: createRecordingMailer(paths.mail, clock),
    clock,
    settings: {
      hashKey: readFileSync(paths.secretKey, "utf8"),
      passkeys: { relyingPartyId: new URL(APP_URL).hostname, origins: [APP_URL] },
      relay: null,
    },
  };
}
