import { SECOND_MS } from "../../domain/time";
import type { Collections } from "../../functions/src/collections";
import type { PushService } from "../../functions/src/interfaces";

const TIMEOUT_MS = 10 * SECOND_MS;

interface GatewayOptions {
  url: string;
  bearerToken: string;
  pushTokens: Collections["pushTokens"];
}

/** Posts each push to the operator's gateway, which learns device tokens but no user id. */
export function createGatewayPushService(options: GatewayOptions): PushService {
  const { url, bearerToken, pushTokens } = options;
  return {
    async send(userId, text) {
      const snapshot = await pushTokens.where("userId", "==", userId).get();
      if (snapshot.empty) return;

      const devices = snapshot.docs.map((document) => {
        const { token, platform } = document.data();
        return { token, platform };
      });
      const response = await fetch(url, {
        method: "POST",
        headers: { authorization: `Bearer ${bearerToken}`, "content-type": "application/json" },
        body: JSON.stringify({ devices, text }),
        redirect: "error",
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway answered HTTP ${response.status}`);
    },
  };
}
