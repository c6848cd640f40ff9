import { registerRootComponent } from "expo";
import { createElement } from "react";
import { expoPushService } from "./adapters/device/expoPushService";
import { webRtcTransport } from "./adapters/device/webRtc";
import App from "./App";
import type { Services } from "./context/ServicesContext";
import { createBackend } from "./networking/backend";
import { readAppSettings } from "./settings";

const settings = readAppSettings();

const services: Services = {
  backend: createBackend(
    {
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    },
    settings.EXPO_PUBLIC_FUNCTIONS_URL,
  ),
  pushService: expoPushService,
  callTransport: webRtcTransport,
  supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
};

registerRootComponent(() => createElement(App, { services }));
