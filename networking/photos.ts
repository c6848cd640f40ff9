import * as z from "zod";
import { UPLOAD_FUNCTION_NAME } from "../domain/contract/photos";
import { DaylitError, ERROR_CODES } from "../domain/errors";
import type { PhotoUpload, TransferOptions } from "../types/photoUpload";
import type { Backend } from "./backend";
import { toDaylitError } from "./errors";
import { postFile } from "./postFile";

const errorBodySchema = z.object({
  error: z.object({ details: z.object({ code: z.enum(ERROR_CODES) }) }),
});

function parseErrorBody(body: string): DaylitError {
  try {
    return new DaylitError(errorBodySchema.parse(JSON.parse(body)).error.details.code);
  } catch (error) {
    // A gateway or a captive portal answered instead of the function.
    return new DaylitError("unreachable", { cause: error });
  }
}

/** Sends the unmodified bytes of `upload`. Rejects with a `DaylitError`. */
export async function uploadPhoto(
  { auth, functionsUrl }: Backend,
  { profileId, uploadId, file }: PhotoUpload,
  options: TransferOptions,
): Promise<void> {
  if (auth.currentUser === null) throw new DaylitError("signed_out");
  const idToken = await auth.currentUser.getIdToken().catch((error: unknown) => {
    throw toDaylitError(error);
  });
  const response = await postFile({
    ...options,
    url: `${functionsUrl}/${UPLOAD_FUNCTION_NAME}?profileId=${profileId}&uploadId=${uploadId}`,
    fileUri: file.uri,
    headers: { Authorization: `Bearer ${idToken}`, "Content-Type": "application/octet-stream" },
  }).catch((error: unknown) => {
    throw new DaylitError("unreachable", { cause: error });
  });
  if (response.status !== 200) throw parseErrorBody(response.body);
}
