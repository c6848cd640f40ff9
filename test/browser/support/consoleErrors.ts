/** Chromium and Firestore log these when a callable refuses or a test goes offline. */
const EXPECTED_ERROR_PATTERNS = [
  /Failed to load resource: the server responded with a status of 4\d\d .*:5001\//,
  /Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
  /Could not reach Cloud Firestore backend/,
  // After a dropped channel the Firestore SDK requests this image, which the test browser blocks.
  /ERR_NAME_NOT_RESOLVED .*\/cleardot\.gif/,
];

export function createConsoleErrorLog() {
  const allowedPatterns = [...EXPECTED_ERROR_PATTERNS];
  const messages = [];
  return {
    watchContext(context) {
      context.on("weberror", (webError) => messages.push(`Uncaught ${webError.error().stack}`));
      context.on("console", (message) => {
        if (message.type() !== "error") return;
        messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    allowPattern: (pattern) => allowedPatterns.push(pattern),
    getUnexpectedErrors: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
