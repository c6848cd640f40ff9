import type { App } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { createGatewayPushService } from "../adapters/server/gatewayPushService";
import { createPhotoChecker } from "../adapters/server/photoChecker";
import { createS3MediaStore } from "../adapters/server/s3MediaStore";
import { createSmtpMailer } from "../adapters/server/smtpMailer";
import { parseServerSettings, SECRET_NAMES } from "./settings";
import { createCollections } from "./src/collections";
import { createFunctions } from "./src/createFunctions";
import type { ServerAdapters } from "./src/interfaces";
import { readMedia } from "./src/photos/readMedia";

function createAdapters(app: App): ServerAdapters {
  const settings = parseServerSettings(process.env);
  const clock = { now: Date.now };
  const mediaStore = createS3MediaStore({
    bucketUrl: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    clock,
  });
  return {
    clock,
    mediaStore,
    photoChecker: createPhotoChecker((path) => readMedia(mediaStore, path)),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, fromAddress: settings.MAIL_FROM }),
    pushService: createGatewayPushService({
      url: settings.PUSH_GATEWAY_URL,
      bearerToken: settings.PUSH_GATEWAY_TOKEN,
      pushTokens: createCollections(getFirestore(app)).pushTokens,
    }),
    settings: {
      hashKey: settings.HASH_KEY,
      passkeys: { relyingPartyId: settings.PASSKEY_DOMAIN, origins: settings.PASSKEY_ORIGINS },
      relay: { urls: settings.TURN_URLS, secret: settings.TURN_SECRET },
    },
  };
}

// The photo functions and the long jobs declare larger values of their own.
setGlobalOptions({ memory: "512MiB", timeoutSeconds: 60, maxInstances: 20, secrets: SECRET_NAMES });

module.exports = createFunctions(createAdapters);
