import { rm } from "node:fs/promises";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { beforeAll, expect, onTestFinished } from "vitest";
import { LOOPBACK_HOST } from "../../dev/addresses";
import { startServer } from "../../dev/launcher/httpServer";
import { contract } from "../../domain/contract";
import { SECRET_NAMES } from "../../functions/settings";
import { getCopyPath } from "../../functions/src/photos/photoPaths";
import { test } from "../support/backendTest";
import { EXAMPLE_SETTINGS } from "../support/exampleSettings";
import { readPhoto, uploadPendingPhoto } from "../support/photos";
import { drawPictures } from "../support/portraits";
import { evaluateInCopy, installFunctionsCopy } from "./functionsCopy";

const IMAGE_LIBRARY_PATTERN = /sharp|heic|heif|exifreader|c2pa|tensorflow|vladmandic/;

let directory;

beforeAll(async () => {
  directory = await installFunctionsCopy();
  return () => rm(directory, { recursive: true });
});

/** Serves `files` as a bucket that ignores signatures, which the contract test covers. */
async function serveBucket(files) {
  const server = await startServer(
    createServer(async (request, response) => {
      const path = request.url.slice(1).split("?")[0];
      if (request.method === "PUT") files.set(path, await buffer(request));
      response.end(request.method === "GET" ? files.get(path) : undefined);
    }),
  );
  onTestFinished(server.stop);
  return server.url.replace(LOOPBACK_HOST, "localhost");
}

test("exports every callable", async () => {
  const names = await evaluateInCopy(directory, "Object.keys(functions)");
  expect(names).toEqual(expect.arrayContaining(Object.keys(contract)));
});

test("declares memory, a timeout and the secrets for every function", async () => {
  const endpoints = await evaluateInCopy(
    directory,
    "Object.entries(functions).map(([name, { __endpoint }]) => ({ name, ...__endpoint }))",
  );
  for (const endpoint of endpoints) {
    expect(endpoint, endpoint.name).toMatchObject({
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      secretEnvironmentVariables: SECRET_NAMES.map((key) => ({ key })),
    });
  }
});

test("loads no image library until a photo arrives", async () => {
  const modulePaths = await evaluateInCopy(directory, "Object.keys(require.cache)");
  expect(modulePaths.filter((path) => IMAGE_LIBRARY_PATTERN.test(path))).toEqual([]);
});

test("names a missing setting instead of running", async () => {
  const settings = { ...EXAMPLE_SETTINGS, TURN_URLS: "" };
  await expect(
    evaluateInCopy(directory, "functions.retryPhotoChecks.run()", settings),
  ).rejects.toThrow("TURN_URLS: Missing");
});

test("checks a photo", async ({ backend }) => {
  const member = await backend.createMember({ pictures: [] });
  const [picture] = await drawPictures();
  const photoId = await uploadPendingPhoto(backend, member, { bytes: picture });

  await evaluateInCopy(
    directory,
    `functions.checkPhoto.run({ params: { photoId: "${photoId}" } })`,
    {
      ...EXAMPLE_SETTINGS,
      GCLOUD_PROJECT: backend.projectId,
      S3_BUCKET_URL: await serveBucket(backend.mediaStore.files),
    },
  );

  const photo = await readPhoto(backend, photoId);
  // The finding about the drawn face shows that the models loaded from the copy.
  expect(photo.findings.map(({ code }) => code)).toEqual(
    expect.arrayContaining(["no_camera_details", expect.stringMatching(/face|person/)]),
  );
  expect(backend.mediaStore.files.has(getCopyPath(photoId, "card"))).toBe(true);
});
