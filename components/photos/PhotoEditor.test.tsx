import { NavigationContainer } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import * as Linking from "expo-linking";
import { PhotoUploadsProvider } from "../../context/PhotoUploadsContext";
import { ServicesContext } from "../../context/ServicesContext";
import { SessionContext } from "../../context/SessionContext";
import { writeStoredValue } from "../../util/deviceStorage";
import { SheetHost } from "../kit/SheetLayer";
import PhotoEditor from "./PhotoEditor";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("firebase/functions", () => ({}));
jest.mock("expo-crypto", () => ({ randomUUID: () => "upload-1" }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("../../util/photos/clearPhotoCache");
jest.mock("../../util/photos/createPreview", () => ({ createPreview: async () => null }));

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///photo.heic" }] };

/** Renders the editor for "profile-1". Every upload stays at 40%. */
function renderEditor() {
  const uploadFile = jest.fn((_url, { onProgress, signal }) => {
    onProgress({ bytesSent: 40, totalBytes: 100 });
    return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  });
  File.mockImplementation(() => ({ upload: uploadFile }));

  const auth = { currentUser: { getIdToken: async () => "token" } };
  const session = { status: "signedIn", user: {}, profile: { id: "profile-1", photos: [] } };
  const cacheOptions = { gcTime: Infinity };
  const client = new QueryClient({
    defaultOptions: { queries: cacheOptions, mutations: cacheOptions },
  });
  render(
    <ServicesContext value={{ backend: { auth, functionsUrl: "" } }}>
      <SessionContext value={session}>
        <QueryClientProvider client={client}>
          <PhotoUploadsProvider>
            <NavigationContainer>
              <SheetHost>
                <PhotoEditor />
              </SheetHost>
            </NavigationContainer>
          </PhotoUploadsProvider>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
  return { uploadFile };
}

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole("button", { name }));
}

test("asks the library for the original file", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(PICKER_RESULT);
  renderEditor();
  await pressButtons("Add a photo", "Choose from library");
  await screen.findByRole("progressbar");

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: "current",
    }),
  );
  expect(File).toHaveBeenLastCalledWith("file:///photo.heic");
});

test("shows the progress of the native upload", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(PICKER_RESULT);
  renderEditor();
  await pressButtons("Add a photo", "Choose from library");

  expect(await screen.findByRole("progressbar", { value: { now: 40 } })).toBeOnTheScreen();
});

test("links to Settings when the camera permission is denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  renderEditor();
  await pressButtons("Add a photo", "Take a photo", "Open Settings");

  expect(screen.getByText(/can't use your camera/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("uploads a result recovered after a restart to the profile it was picked for", async () => {
  await writeStoredValue("pickerProfileId", "profile-2");
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
  const { uploadFile } = renderEditor();

  await waitFor(() => expect(uploadFile).toHaveBeenCalled());
  expect(uploadFile.mock.lastCall[0]).toBe("/uploadPhoto?profileId=profile-2&uploadId=upload-1");
});
