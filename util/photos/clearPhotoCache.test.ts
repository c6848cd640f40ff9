import { beforeEach, expect, test, vi } from "vitest";
import { clearPhotoCache, deleteCachedPhoto } from "./clearPhotoCache";

const deletedUris = vi.hoisted(() => []);

vi.mock("expo-file-system", () => {
  class Entry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join("");
    }
    delete() {
      deletedUris.push(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: new Entry("file:///cache/") } };
});

beforeEach(() => void deletedUris.splice(0));

test("clearPhotoCache deletes the picker's and the manipulator's directories", () => {
  clearPhotoCache();
  expect(deletedUris).toEqual(["file:///cache/ImagePicker", "file:///cache/ImageManipulator"]);
});

test("deleteCachedPhoto deletes only a file inside the cache", () => {
  deleteCachedPhoto("file:///DCIM/photo.jpg");
  deleteCachedPhoto("file:///cache/ImagePicker/photo.jpg");
  expect(deletedUris).toEqual(["file:///cache/ImagePicker/photo.jpg"]);
});
