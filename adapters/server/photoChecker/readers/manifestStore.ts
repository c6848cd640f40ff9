import { readFileSync } from "node:fs";
import { z } from "zod";
import type { ImageFormat } from "../../../../functions/src/images/imageFormat";

/** Turns off each feature through which an upload could make the reader send a request. */
const OFFLINE_SETTINGS = JSON.stringify({
  verify: { remote_manifest_fetch: false, ocsp_fetch: false },
  core: { decode_identity_assertions: false },
});

const manifestSchema = z.object({
  claim_generator: z.string().nullish(),
  claim_generator_info: z.array(z.object({ name: z.string() })).default([]),
  assertions: z.array(z.object({ label: z.string(), data: z.unknown() })).default([]),
  ingredients: z.array(z.unknown()).default([]),
});

const manifestStoreSchema = z.object({
  /** The file's own manifest and those of its ingredients, by label. */
  manifests: z.record(z.string(), manifestSchema),
  validation_status: z.array(z.object({ code: z.string() })).default([]),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestStore = z.infer<typeof manifestStoreSchema>;

async function initializeC2pa() {
  const c2pa = await import("@contentauth/c2pa-wasm");
  c2pa.initSync({ module: readFileSync(require.resolve("@contentauth/c2pa-wasm/c2pa.wasm")) });
  return c2pa;
}

let c2paPromise: ReturnType<typeof initializeC2pa> | undefined;

export function loadC2pa() {
  c2paPromise ??= initializeC2pa();
  return c2paPromise;
}

/** Reads and validates the file's Content Credentials (C2PA). */
export async function readManifestStore(
  file: Buffer,
  format: ImageFormat,
): Promise<ManifestStore | "absent" | "unreadable"> {
  const { WasmReader } = await loadC2pa();
  try {
    const reader = await WasmReader.fromBytes(`image/${format}`, file, OFFLINE_SETTINGS);
    const json = reader.json();
    reader.free();
    return manifestStoreSchema.parse(JSON.parse(json));
  } catch (error) {
    return String(error).includes("JumbfNotFound") ? "absent" : "unreadable";
  }
}
