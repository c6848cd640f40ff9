import { build } from "esbuild";
import { resolveFromRoot } from "../../scripts/paths";
import { buildCameraOptions, getLiveTrackKinds } from "./steps/camera";
import { expect, test } from "./support";

const cameraOptions = buildCameraOptions({ color: "teal" });
let pageScript;

test.use({ permissions: cameraOptions.permissions });

test.beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [resolveFromRoot("test/browser/steps/callTransportPage.ts")],
    resolveExtensions: [".web.tsx", ".web.ts", ".tsx", ".ts", ".js"],
    jsx: "automatic",
    bundle: true,
    write: false,
  });
  pageScript = outputFiles[0].text;
});

async function openSides(page, transportName) {
  await cameraOptions.beforeLoad(page);
  await page.route("/", (route) => route.fulfill({ contentType: "text/html", body: "<body>" }));
  await page.goto("/");
  await page.addScriptTag({ content: pageScript });
  await page.evaluate((name) => window.openSides(name), transportName);
}

function getEventTypes(page) {
  return page.evaluate(() => [window.caller.eventTypes, window.callee.eventTypes]);
}

async function expectNewFrames(page, sideName) {
  const getFrameCount = () =>
    page.evaluate(
      (name) => window[name].video.getVideoPlaybackQuality().totalVideoFrames,
      sideName,
    );
  const initialCount = await getFrameCount();
  await expect.poll(getFrameCount).toBeGreaterThan(initialCount + 2);
}

async function connectSides(page) {
  await page.evaluate(() => window.connectSides());
  await expect.poll(() => getEventTypes(page)).toEqual([["connected"], ["connected"]]);
}

for (const transportName of ["loopback", "webRtc"]) {
  test.describe(`CallTransport contract: ${transportName}`, () => {
    test.beforeEach(({ page }) => openSides(page, transportName));

    test("plays video on both sides when signals are repeated and reordered", async ({ page }) => {
      await page.evaluate(() => window.connectSides((payloads) => [payloads.at(-1), ...payloads]));
      await expectNewFrames(page, "caller");
      await expectNewFrames(page, "callee");
      expect(await getEventTypes(page)).toEqual([["connected"], ["connected"]]);
    });

    test("fails on a malformed signal", async ({ page }) => {
      await page.evaluate(() => {
        window.callee.connectPeer();
        window.callee.connection.receiveSignal('{"sdp":7}');
      });
      await expect.poll(() => getEventTypes(page)).toEqual([[], ["failed"]]);
    });

    test("mutes only the microphone", async ({ page }) => {
      await page.evaluate(() => window.caller.media.setMuted(true));
      expect(await getLiveTrackKinds(page)).toEqual(["audio", "muted audio", "video", "video"]);
    });

    test("keeps playing video after a camera flip", async ({ page }) => {
      await connectSides(page);
      await page.evaluate(() => window.caller.media.setCameraFacing("environment"));
      await expectNewFrames(page, "caller");
      await expectNewFrames(page, "callee");
    });

    test("releases every track on releaseMedia, also during a flip", async ({ page }) => {
      await connectSides(page);
      await page.evaluate(async () => {
        const flip = window.caller.media.setCameraFacing("environment");
        window.caller.media.releaseMedia();
        window.callee.media.releaseMedia();
        await flip;
      });
      expect(await getLiveTrackKinds(page)).toEqual([]);
    });

    test("ignores a signal that arrives after releaseMedia", async ({ page }) => {
      await page.evaluate(() => {
        window.callee.connectPeer();
        window.callee.media.releaseMedia();
        window.callee.connection.receiveSignal("malformed");
      });
      expect(await getEventTypes(page)).toEqual([[], []]);
    });
  });
}

test("WebRTC signals no address of the device under the relay-only policy", async ({ page }) => {
  await openSides(page, "webRtc");
  const payload = await page.evaluate(async () => {
    const { promise: gatheringComplete, resolve } = Promise.withResolvers();
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        this.addEventListener("icecandidate", ({ candidate }) => {
          if (!candidate) resolve();
        });
      }
    };
    window.caller.connectPeer(undefined, "relay");
    await gatheringComplete;
    return window.caller.signals.at(-1);
  });
  expect(JSON.parse(payload)).toEqual({
    sdp: expect.not.stringContaining("a=candidate"),
    candidates: [],
  });
});
