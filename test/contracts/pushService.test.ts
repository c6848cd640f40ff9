import { createServer } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { describe, expect, onTestFinished } from "vitest";
import { createGatewayPushService } from "../../adapters/server/gatewayPushService";
import { startServer } from "../../dev/launcher/httpServer";
import { createRecordingPushService, readSentPushes } from "../../dev/server/recordingPushService";
import { PUSH_TEXTS } from "../../domain/notifications";
import { test } from "../support/backendTest";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

const TOKENS = [
  { userId: "maya", token: "maya-phone", platform: "ios" },
  { userId: "maya", token: "maya-tablet", platform: "android" },
  { userId: "theo", token: "theo-phone", platform: "android" },
];

async function setUpRecordingService() {
  const logPath = join(createTemporaryDirectory(), "pushes.jsonl");
  return {
    pushService: createRecordingPushService(logPath, { now: Date.now }),
    readTexts: () => readSentPushes(logPath).map(({ text }) => text),
  };
}

async function setUpGatewayService({ collections: { pushTokens } }, statusCode = 204) {
  await Promise.all(TOKENS.map((document) => pushTokens.doc(document.token).set(document)));
  const requests = [];
  const gateway = await startServer(
    createServer(async (request, response) => {
      const { method, headers } = request;
      requests.push({ method, authorization: headers.authorization, body: await json(request) });
      response.writeHead(statusCode).end();
    }),
  );
  onTestFinished(gateway.stop);
  return {
    pushService: createGatewayPushService({ url: gateway.url, bearerToken: "secret", pushTokens }),
    readTexts: () => requests.map(({ body }) => body.text),
    requests,
  };
}

describe.each([
  ["recording", setUpRecordingService],
  ["gateway", setUpGatewayService],
])("%s PushService", (_name, setUpService) => {
  test("delivers each push once, in order", async ({ backend }) => {
    const { pushService, readTexts } = await setUpService(backend);
    await pushService.send("maya", PUSH_TEXTS.matches);
    await pushService.send("maya", PUSH_TEXTS.messages);
    expect(readTexts()).toEqual(["You have a new match", "New message"]);
  });
});

describe("gateway PushService", () => {
  test("posts only the text and the recipient's devices", async ({ backend }) => {
    const { pushService, requests } = await setUpGatewayService(backend);
    await pushService.send("maya", PUSH_TEXTS.messages);
    const devices = [
      { token: "maya-phone", platform: "ios" },
      { token: "maya-tablet", platform: "android" },
    ];
    expect(requests).toEqual([
      { method: "POST", authorization: "Bearer secret", body: { devices, text: "New message" } },
    ]);
  });

  test("posts nothing for a member without a device", async ({ backend }) => {
    const { pushService, requests } = await setUpGatewayService(backend);
    await pushService.send("sam", PUSH_TEXTS.messages);
    expect(requests).toEqual([]);
  });

  test("rejects when the gateway fails", async ({ backend }) => {
    const { pushService } = await setUpGatewayService(backend, 503);
    await expect(pushService.send("maya", PUSH_TEXTS.messages)).rejects.toThrow("HTTP 503");
  });
});
