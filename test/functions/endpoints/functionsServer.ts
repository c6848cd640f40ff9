import { once } from "node:events";
import express from "express";
import { deleteApp, getApp } from "firebase-admin/app";
import { vi } from "vitest";
import { UPLOAD_FUNCTION_NAME } from "../../../domain/contract/photos";
import { HOUR_MS, SECOND_MS } from "../../../domain/time";
import { createFunctions } from "../../../functions/src/createFunctions";

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

/** The Auth emulator's ID tokens are unsigned, and it issues them for its default project only. */
function createIdToken(projectId, caller) {
  const issuedAt = Math.ceil(Date.now() / SECOND_MS);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: caller.userId,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + HOUR_MS / SECOND_MS,
    moderator: caller.role === "moderator",
  };
  return `${encodeJson({ alg: "none", typ: "JWT" })}.${encodeJson(claims)}.`;
}

/** Serves the functions that a client can reach over HTTP on loopback, on the data of `backend`. */
export async function startFunctionsServer(backend, photoBytes) {
  vi.stubEnv("FIREBASE_CONFIG", JSON.stringify({ projectId: backend.projectId }));
  // `__endpoint` is the manifest from which the Firebase CLI deploys a function.
  const endpoints = Object.entries(createFunctions(() => backend.dependencies)).filter(
    ([, { __endpoint }]) => __endpoint.callableTrigger || __endpoint.httpsTrigger,
  );

  const keepRawBody = (request, _response, bytes) => Object.assign(request, { rawBody: bytes });
  const app = express().use(express.json(), express.raw({ verify: keepRawBody }));
  for (const [name, handleRequest] of endpoints) app.post(`/${name}`, handleRequest);
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");

  function buildRequest(name, input) {
    const url = `http://127.0.0.1:${server.address().port}/${name}`;
    if (name !== UPLOAD_FUNCTION_NAME) {
      return { url, contentType: "application/json", body: JSON.stringify({ data: input }) };
    }
    const query = new URLSearchParams(input);
    return { url: `${url}?${query}`, contentType: "application/octet-stream", body: photoBytes };
  }

  return {
    endpointNames: endpoints.map(([name]) => name),
    /** Calls `name` as `caller`, or signed out if it is null. Returns `result` or `errorCode`. */
    async callEndpoint(caller, name, input) {
      const { url, contentType, body } = buildRequest(name, input);
      const headers = { "content-type": contentType };
      if (caller) headers.authorization = `Bearer ${createIdToken(backend.projectId, caller)}`;
      const { result, error } = await (await fetch(url, { method: "POST", headers, body })).json();
      return error ? { errorCode: error.details.code } : { result };
    },
    async close() {
      server.close();
      await deleteApp(getApp());
    },
  };
}
