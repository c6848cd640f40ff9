export { expect } from "@playwright/test";
export { drawPictures } from "../../support/portraits";
export { captureScreen, captureWithText } from "./captureScreen";
export { test } from "./fixtures";
export { goOffline, goOnline } from "./network";
