import * as Notifications from "expo-notifications";
import { beforeEach, expect, test, vi } from "vitest";
import { expoPushService } from "./expoPushService";

vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
}));

beforeEach(() => void vi.resetAllMocks());

test.for([
  [{ granted: true, canAskAgain: false }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reports %j as %s", async ([status, expected]) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await expoPushService.getPermission()).toBe(expected);
});

test("creates the Android channel before it requests permission", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await expoPushService.requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    Notifications.requestPermissionsAsync,
  );
});

test("delivers and clears the tap that launched the app", () => {
  const notification = { request: { content: { body: "New message" } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const listener = vi.fn();
  expoPushService.onReceive(listener);

  expect(listener).toHaveBeenCalledExactlyOnceWith({ text: "New message", wasOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledOnce();
});
