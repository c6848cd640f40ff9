import { createHmac } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { MEDIA_URL_TTL_MINUTES } from "../../domain/limits";
import { MINUTE_MS } from "../../domain/time";
import type { Clock, MediaStore } from "../../functions/src/interfaces";

export interface DiskMediaOptions {
  directory: string;
  /** The URL at which `createMediaRouter` is mounted. */
  baseUrl: string;
  signingKey: string;
  clock: Clock;
}

export function signMediaPath(signingKey: string, path: string, expiresAtMs: number): string {
  return createHmac("sha256", signingKey).update(`${expiresAtMs}:${path}`).digest("hex");
}

export function createDiskMediaStore(options: DiskMediaOptions): MediaStore {
  const { directory, baseUrl, signingKey, clock } = options;
  return {
    async put(path, bytes) {
      const filePath = join(directory, path);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes);
    },
    getUrl(path) {
      const expiresAtMs = clock.now() + MEDIA_URL_TTL_MINUTES * MINUTE_MS;
      const signature = signMediaPath(signingKey, path, expiresAtMs);
      return Promise.resolve(`${baseUrl}/${path}?expires=${expiresAtMs}&signature=${signature}`);
    },
    delete: (path) => rm(join(directory, path), { force: true }),
  };
}
