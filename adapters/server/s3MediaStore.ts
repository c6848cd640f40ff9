import { AwsClient } from "aws4fetch";
import { DateTime } from "luxon";
import { MEDIA_URL_TTL_MINUTES } from "../../domain/limits";
import { MINUTE_MS, SECOND_MS } from "../../domain/time";
import type { Clock, MediaStore } from "../../functions/src/interfaces";

const TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_COUNT = 3;
const URL_TTL_SECONDS = (MEDIA_URL_TTL_MINUTES * MINUTE_MS) / SECOND_MS;

interface S3Options {
  /** The path-style or virtual-hosted URL of a private bucket. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  clock: Clock;
}

export function createS3MediaStore({ bucketUrl, clock, ...credentials }: S3Options): MediaStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: RETRY_COUNT });
  const getObjectUrl = (path: string) => `${bucketUrl.replace(/\/+$/, "")}/${path}`;

  async function sendRequest(path: string, request: RequestInit): Promise<void> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(getObjectUrl(path), { ...request, signal });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`S3 ${request.method} of "${path}" failed with HTTP ${response.status}`);
    }
  }

  return {
    put: (path, bytes) =>
      sendRequest(path, {
        method: "PUT",
        body: bytes,
        headers: {
          "content-type": path.endsWith(".webp") ? "image/webp" : "application/octet-stream",
          "cache-control": `private, max-age=${URL_TTL_SECONDS}`,
        },
      }),
    async getUrl(path) {
      const datetime = DateTime.fromMillis(clock.now()).toUTC().toFormat("yyyyMMdd'T'HHmmss'Z'");
      const request = await client.sign(`${getObjectUrl(path)}?X-Amz-Expires=${URL_TTL_SECONDS}`, {
        aws: { signQuery: true, datetime },
      });
      return request.url;
    },
    delete: (path) => sendRequest(path, { method: "DELETE" }),
  };
}
