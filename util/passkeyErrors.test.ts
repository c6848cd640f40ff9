import { expect, test } from "vitest";
import { toPasskeyError } from "./passkeyErrors";

// The messages are those in the Kotlin and Swift sources of react-native-passkeys.
test.for([
  [new DOMException("The operation timed out.", "NotAllowedError"), "passkey_cancelled"],
  [new Error("UserCancelled"), "passkey_cancelled"],
  [new Error("User cancelled the passkey interaction"), "passkey_cancelled"],
  [new DOMException("Already registered.", "InvalidStateError"), "passkey_exists"],
  [new Error("DomError: InvalidStateError - Unknown error"), "passkey_exists"],
  [new Error("NotSupported"), "passkey_unsupported"],
  [new Error("Biometrics must be enabled"), "passkey_unsupported"],
  [new Error("NoCredentials"), "passkey_refused"],
])("toPasskeyError converts %s to %s", ([error, expectedCode]) => {
  expect(toPasskeyError(error).code).toBe(expectedCode);
});
