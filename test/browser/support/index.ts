export { expect } from "@playwright/test";
export { captureScreen } from "./captureScreen";
export { test } from "./fixtures";
export { goOffline, goOnline } from "./network";
export { drawPictures } from "./pictures";
