import { onRequest, type HttpsOptions, type Request } from "firebase-functions/https";
import { uploadParametersSchema } from "../../../domain/contract/photos";
import { DaylitError } from "../../../domain/errors";
import { authorizeUser, type TokenClaims } from "../authorization";
import type { Dependencies } from "../dependencies";
import { toHttpsError } from "../httpsErrors";
import { uploadPhoto } from "./uploadPhoto";

/** Each concurrent request buffers up to 32 MB. The timeout allows for a slow mobile network. */
const OPTIONS: HttpsOptions = {
  cors: true,
  memory: "1GiB",
  cpu: 1,
  concurrency: 8,
  timeoutSeconds: 540,
};

async function verifyBearerToken({ auth }: Dependencies, request: Request): Promise<TokenClaims> {
  const idToken = request.get("authorization")?.match(/^Bearer (.+)$/i)?.[1] ?? "";
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw new DaylitError("signed_out", { cause: error });
  }
}

async function handleUploadRequest(dependencies: Dependencies, request: Request) {
  const claims = await verifyBearerToken(dependencies, request);
  const caller = await authorizeUser(dependencies, claims, "member");
  const parsed = uploadParametersSchema.safeParse(request.query);
  if (request.method !== "POST" || !parsed.success) {
    throw new DaylitError("invalid_input", { cause: parsed.error });
  }
  // The runtime leaves `rawBody` undefined for a request without a body.
  return uploadPhoto(dependencies, caller, parsed.data, request.rawBody ?? new Uint8Array());
}

/** Responds in the callable protocol's format: `{ result }` or `{ error }`. */
export function createUploadEndpoint(getDependencies: () => Dependencies) {
  return onRequest(OPTIONS, async (request, response) => {
    try {
      response.json({ result: await handleUploadRequest(getDependencies(), request) });
    } catch (error) {
      const httpsError = toHttpsError(error);
      response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
    }
  });
}
