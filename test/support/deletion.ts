import { vi } from "vitest";

export function deleteAccount(backend, member) {
  return backend.callAs(member, "deleteAccount", { isConfirmed: true });
}

/** Starts the deletion of `member` and fails its first step, so that no data is erased yet. */
export function interruptDeletion(backend, member) {
  vi.spyOn(backend.auth, "deleteUser").mockRejectedValueOnce(new Error("Auth is unavailable"));
  return deleteAccount(backend, member);
}
