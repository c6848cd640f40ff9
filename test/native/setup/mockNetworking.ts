// Each networking function delegates to its `backend` argument, made by `createFakeServices`.
jest.mock("../../../networking/callFunction", () => ({
  callFunction: (backend, name, input) => backend.callFunction(name, input),
}));
jest.mock("../../../networking/listeners", () => ({
  watchDocument: (backend, path) => backend.watchValue(path),
}));
jest.mock("../../../networking/session", () => ({
  watchUserId: (backend) => backend.watchValue("userId"),
  watchAccount: (backend) => backend.watchValue("account"),
}));
jest.mock("../../../networking/matches", () => ({
  watchMatches: (backend) => backend.watchValue("matches"),
}));
jest.mock("../../../networking/messages", () => ({
  watchLatestPage: (backend) => backend.watchValue("thread"),
  sendMessage: (backend, message) => backend.sendMessage(message),
}));
jest.mock("../../../networking/moderatorToken", () => ({ ensureModeratorClaim: async () => {} }));

// The remaining networking modules import the SDK, but no test makes them call it.
jest.mock("firebase/app", () => ({}));
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => ({}));
