import { UPLOAD_FUNCTION_NAME } from "../../../domain/contract/photos";
import { openTab } from "./controls";

export const UPLOAD_URL_PATTERN = new RegExp(`/${UPLOAD_FUNCTION_NAME}\\?`);

/** From any tab, opens Edit profile. */
export async function openPhotoEditor(page) {
  await openTab(page, "Profile");
  await page
    .getByRole("button", { name: /^(Edit profile|Choose a photo|See your photos)$/ })
    .click();
}

/** In the photo editor, picks `pictures` from the library. Each is named `.jpg`, whatever it holds. */
export async function choosePhotos(page, pictures) {
  await page.getByRole("button", { name: "Add a photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  const files = pictures.map((buffer) => ({ name: "photo.jpg", mimeType: "image/jpeg", buffer }));
  await (await fileChooser).setFiles(files);
}

export function getPhotoTile(page, number, status) {
  return page.getByRole("button", { name: `Photo ${number}, ${status}`, exact: true });
}

/** Signs in a new moderator and returns their page on the photo queue. */
export async function openPhotoQueue(server, openAs, options = {}) {
  const page = await openAs(await server.createModerator(), options);
  await openTab(page, "Photos");
  return page;
}
