import cors from "cors";
import express, { type RequestHandler, type Router } from "express";
import { signMediaPath, type DiskMediaOptions } from "./diskMediaStore";

/** Serves the files of a disk `MediaStore` to holders of an unexpired signed URL. */
export function createMediaRouter({ directory, signingKey, clock }: DiskMediaOptions): Router {
  const requireSignature: RequestHandler = (request, response, next) => {
    const expiresAtMs = Number(request.query.expires);
    const expectedSignature = signMediaPath(signingKey, request.path.slice(1), expiresAtMs);
    if (request.query.signature === expectedSignature && clock.now() < expiresAtMs) next();
    else response.sendStatus(403);
  };
  return express.Router().use(cors(), requireSignature, express.static(directory));
}
