import { randomBytes, randomUUID } from "node:crypto";
import { createServer } from "node:http";
import express from "express";
import { describe, expect, onTestFinished, test } from "vitest";
import { createS3MediaStore } from "../../adapters/server/s3MediaStore";
import { startServer } from "../../dev/launcher/httpServer";
import { createDiskMediaStore } from "../../dev/server/diskMediaStore";
import { createMediaRouter } from "../../dev/server/mediaRouter";
import { MEDIA_URL_TTL_MINUTES } from "../../domain/limits";
import { MINUTE_MS, SECOND_MS } from "../../domain/time";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

const SYSTEM_CLOCK = { now: Date.now };
const BYTES = randomBytes(2048);

/** .ci/run sets these variables for the SeaweedFS server that it starts. */
const S3_OPTIONS = {
  bucketUrl: process.env.TEST_S3_BUCKET_URL,
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
  region: "us-east-1",
};

async function createDiskStore(clock = SYSTEM_CLOCK) {
  const options = { directory: createTemporaryDirectory(), signingKey: randomUUID() };
  const app = express().use(createMediaRouter({ ...options, clock: SYSTEM_CLOCK }));
  const server = await startServer(createServer(app));
  onTestFinished(server.stop);
  return createDiskMediaStore({ ...options, baseUrl: server.url, clock });
}

async function createS3Store(clock = SYSTEM_CLOCK) {
  return createS3MediaStore({ ...S3_OPTIONS, clock });
}

function createPath() {
  return `photos/${randomUUID()}/card.webp`;
}

async function storeFile(store) {
  const path = createPath();
  await store.put(path, BYTES);
  return { path, url: await store.getUrl(path) };
}

function defineContractTests(createStore) {
  test("serves the stored bytes with their content type", async () => {
    const { url } = await storeFile(await createStore());
    const response = await fetch(url);
    expect(response.headers.get("content-type")).toBe("image/webp");
    expect(Buffer.from(await response.arrayBuffer())).toEqual(BYTES);
  });

  test("refuses a URL without its signature", async () => {
    const { url } = await storeFile(await createStore());
    expect((await fetch(url.split("?")[0])).status).toBe(403);
  });

  test("refuses the signature of another path", async () => {
    const store = await createStore();
    const file = await storeFile(store);
    const otherFile = await storeFile(store);
    expect((await fetch(file.url.replace(file.path, otherFile.path))).status).toBe(403);
  });

  test("refuses an expired URL", async () => {
    const signedAtMs = Date.now() - MEDIA_URL_TTL_MINUTES * MINUTE_MS - SECOND_MS;
    const { url } = await storeFile(await createStore({ now: () => signedAtMs }));
    expect((await fetch(url)).status).toBe(403);
  });

  test("stops serving a deleted file", async () => {
    const store = await createStore();
    const { path, url } = await storeFile(store);
    await store.delete(path);
    expect((await fetch(url)).status).toBe(404);
  });

  test("deletes a missing file without an error", async () => {
    const store = await createStore();
    await expect(store.delete(createPath())).resolves.toBeUndefined();
  });
}

describe("disk MediaStore", () => defineContractTests(createDiskStore));

describe.skipIf(!S3_OPTIONS.bucketUrl)("S3 MediaStore", () => {
  defineContractTests(createS3Store);

  test("rejects a write with the wrong secret", async () => {
    const options = { ...S3_OPTIONS, secretAccessKey: "wrong", clock: SYSTEM_CLOCK };
    await expect(storeFile(createS3MediaStore(options))).rejects.toThrow("HTTP 403");
  });
});
