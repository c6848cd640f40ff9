import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { LOOPBACK_HOST } from "../addresses";

/** Binds `server` to loopback. Without `port`, the system picks a free one. */
export async function startServer(server: Server, port = 0) {
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
