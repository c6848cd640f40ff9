import { findChromium } from "../../../dev/launcher/prerequisites";

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: VIEWPORTS.phone,
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "UTC",
};

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      "--use-fake-device-for-media-stream",
      "--allow-loopback-in-peer-connection",
    ],
  };
}
