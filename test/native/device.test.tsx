import DateTimePicker from "@react-native-community/datetimepicker";
import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as ScreenCapture from "expo-screen-capture";
import { DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { RTCView } from "react-native-webrtc";
import { flushUpdates, pressButtons, renderApp } from "./support/app";
import { ACCOUNTS, MATCH } from "./support/documents";
import { describeOnPlatform } from "./support/platforms";

jest.mock("expo-camera", () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));
jest.mock("expo-haptics");
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock("expo-screen-capture");
jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");

async function startCall() {
  const services = await renderApp({ route: "Chat", params: { matchId: MATCH.id } });
  await pressButtons("Video call");
  return services;
}

describe("the birth date picker", () => {
  const AGE_TERMS = {
    route: "AgeTerms",
    params: { ticket: "ticket" },
    account: ACCOUNTS.signedOut,
  };

  // The modal picker passes `onChange`, which the native picker warns is deprecated.
  beforeAll(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
  afterAll(() => console.warn.mockRestore());

  async function pickDate(date) {
    if (Platform.OS === "android") {
      mockAndroidDialogDateChange(date);
      await pressButtons(/^Date of birth/);
    } else {
      await pressButtons(/^Date of birth/);
      const nativePicker = screen.UNSAFE_getByType("RNDateTimePicker");
      fireEvent(nativePicker, "change", { nativeEvent: { timestamp: date.getTime() } });
      await pressButtons("Confirm");
    }
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(DateTimePicker).length).toBe(0));
  }

  test.each(["00:00", "12:00", "23:59"])("keeps the day of a result at %s UTC", async (time) => {
    await renderApp(AGE_TERMS);
    await pickDate(new Date(`1996-05-14T${time}Z`));

    expect(screen.getByText("14 May 1996")).toBeOnTheScreen();
  });

  test("reopens in UTC on the chosen day", async () => {
    await renderApp(AGE_TERMS);
    await pickDate(new Date("1996-05-14T23:59Z"));
    fireEvent.press(await screen.findByText("14 May 1996"));
    const pickerProps = screen.UNSAFE_getByType(DateTimePicker).props;
    await flushUpdates();

    expect(pickerProps).toMatchObject({
      timeZoneName: "UTC",
      value: new Date("1996-05-14T12:00Z"),
    });
  });
});

describe("a slider under a screen reader", () => {
  function performAction(label, actionName) {
    const thumb = screen.getByRole("adjustable", { name: label });
    fireEvent(thumb, "accessibilityAction", { nativeEvent: { actionName } });
    return flushUpdates();
  }

  test.each([
    ["increment", "Youngest age", "26"],
    ["decrement", "Oldest age", "34"],
    ["increment", "Distance", "50 km"],
  ])("%s moves %p to %s", async (actionName, label, expectedText) => {
    await renderApp({ route: "ProfileEdit" });
    await performAction(label, actionName);

    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe("a denied permission", () => {
  test.each([
    ["camera", Camera.requestCameraPermissionsAsync],
    ["microphone", Camera.requestMicrophonePermissionsAsync],
  ])("links a call to Settings for the %s", async (_permission, requestPermission) => {
    requestPermission.mockResolvedValueOnce({ granted: false });
    await startCall();
    await pressButtons("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("links the notification toggles to Settings", async () => {
    await renderApp({ route: "Settings", pushPermission: "denied" });
    await pressButtons("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("haptics", () => {
  test("a Nudge plays one impact", async () => {
    await renderApp({ route: "ProfileDetail", params: { profileId: "sam" } });
    await pressButtons("Nudge · 5 left");

    expect(Haptics.impactAsync.mock.calls).toEqual([["medium"]]);
  });

  test("a new match plays one success notification", async () => {
    const { backend } = await renderApp();
    act(() => backend.observers.matches.onValue([{ ...MATCH, unseenProfileIds: ["maya"] }]));
    await flushUpdates();

    expect(Haptics.notificationAsync.mock.calls).toEqual([["success"]]);
  });
});

test("hides the app from the app switcher, even before sign-in", async () => {
  await renderApp({ account: ACCOUNTS.signedOut });

  const expectedProtection = Platform.select({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  });
  expect(expectedProtection).toHaveBeenCalledTimes(1);
});

describe("a call", () => {
  test("draws the mirrored self view above the remote video", async () => {
    const { localStream, remoteStream } = (await startCall()).callTransport;

    expect(screen.UNSAFE_getAllByType(RTCView).map(({ props }) => props)).toMatchObject([
      { streamURL: remoteStream.toURL(), zOrder: 0, mirror: undefined },
      { streamURL: localStream.toURL(), zOrder: 1, mirror: true },
    ]);
  });

  test("plays the ringtone until it is declined", async () => {
    await renderApp({ account: ACCOUNTS.callee });
    expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);
    expect(InCallManager.stopRingtone).not.toHaveBeenCalled();

    await pressButtons("Decline");
    expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform("android", "the back button in a call", () => {
  function pressBackButton() {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    return flushUpdates();
  }

  test("asks for confirmation and keeps the call", async () => {
    const { backend } = await startCall();
    await pressBackButton();

    expect(screen.getByRole("heading", { name: "End this call?" })).toBeOnTheScreen();
    expect(backend.callFunction).not.toHaveBeenCalledWith("endCall", expect.anything());
  });

  test("ends the call and returns to the chat once confirmed", async () => {
    const { backend } = await startCall();
    await pressBackButton();
    await pressButtons("End call");

    expect(backend.callFunction).toHaveBeenCalledWith("endCall", expect.anything());
    expect(screen.getByLabelText("Message")).toBeOnTheScreen();
  });
});
