import { registerRootComponent } from "expo";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { createElement } from "react";
import App from "../App";
import type { Services } from "../context/ServicesContext";
import { createBackend } from "../networking/backend";
import { API_KEY, AUTH_URL, FUNCTIONS_URL, LOOPBACK_HOST, PORTS, PROJECT_ID } from "./addresses";
import { localPushService } from "./device/localPushService";
import { selectCallTransport } from "./device/selectCallTransport";

const backend = createBackend({ projectId: PROJECT_ID, apiKey: API_KEY }, FUNCTIONS_URL);
connectAuthEmulator(backend.auth, AUTH_URL, { disableWarnings: true });
connectFirestoreEmulator(backend.firestore, LOOPBACK_HOST, PORTS.firestore);

const services: Services = {
  backend,
  pushService: localPushService,
  callTransport: selectCallTransport(),
  supportEmail: "support@daylit.test",
};

registerRootComponent(() => createElement(App, { services }));
