import { registerRootComponent } from "expo";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { createElement } from "react";
import App from "../App";
import type { Services } from "../context/ServicesContext";
import { createBackend } from "../networking/backend";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "./addresses";

const backend = createBackend(
  { projectId: PROJECT_ID, apiKey: "demo-api-key" },
  `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
);
connectAuthEmulator(backend.auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, {
  disableWarnings: true,
});
connectFirestoreEmulator(backend.firestore, LOOPBACK_HOST, PORTS.firestore);

const services: Services = {
  backend,
  pushService: {},
  callTransport: {},
  supportEmail: "support@daylit.test",
};

registerRootComponent(() => createElement(App, { services }));
