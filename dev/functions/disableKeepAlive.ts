import { subscribe } from "node:diagnostics_channel";
import type { ServerResponse } from "node:http";

/**
 * With --inspect-functions, the emulator sends a function's name over IPC and its request over
 * HTTP. On a reused connection the request can be read first, and then runs the previous function.
 * A new connection takes an extra turn of the event loop to accept, so the name is read first.
 */
export function disableKeepAlive(): void {
  subscribe("http.server.request.start", (message) => {
    (message as { response: ServerResponse }).response.setHeader("connection", "close");
  });
}
