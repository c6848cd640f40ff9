import { NativeModules } from "react-native";

// The mocks that these libraries publish. jest-expo mocks the native side of most Expo modules.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The native side that no published mock covers.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("react-native-incall-manager");
jest.mock("react-native-passkeys", () => ({ isSupported: () => true }));
Object.assign(NativeModules, {
  RNCDatePicker: { dismiss: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  WebRTCModule: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    mediaStreamCreate: jest.fn(),
  },
});
