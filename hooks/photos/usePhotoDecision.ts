import { getErrorMessage } from "../../constants/errorMessages";
import { getErrorCode, type ErrorCode } from "../../domain/errors";
import { showToast } from "../../util/toasts";
import { useCallableMutation } from "../useCallable";

/** Another moderator decided the photo first, or its owner removed it. */
const STALE_ERROR_CODES: ErrorCode[] = ["already_decided", "not_found"];

/** Calls `onResolved` once the photo needs no decision. The caller shows any other error inline. */
export function usePhotoDecision<Name extends "approvePhoto" | "rejectPhoto" | "takeDownPhoto">(
  name: Name,
  onResolved: () => void,
) {
  return useCallableMutation(name, {
    meta: { isErrorShownInline: true },
    onSuccess: onResolved,
    onError: (error) => {
      if (!STALE_ERROR_CODES.includes(getErrorCode(error))) return;
      showToast(getErrorMessage(error), "info");
      onResolved();
    },
  });
}
