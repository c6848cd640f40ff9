const ONLINE_BYTES_PER_SECOND = 1e9;

const sessionsByPage = new WeakMap();

// Playwright's `setOffline(false)` leaves a machine that has only a loopback interface offline.
async function emulateNetwork(page, offline) {
  if (!sessionsByPage.has(page)) {
    const session = await page.context().newCDPSession(page);
    await session.send("Network.enable");
    sessionsByPage.set(page, session);
  }
  await sessionsByPage.get(page).send("Network.emulateNetworkConditions", {
    offline,
    connectionType: offline ? "none" : "wifi",
    latency: 0,
    // Chromium overrides `navigator.onLine`, and notifies NetInfo, only if a limit is set.
    downloadThroughput: offline ? 0 : ONLINE_BYTES_PER_SECOND,
    uploadThroughput: -1,
  });
}

export function goOffline(page) {
  return emulateNetwork(page, true);
}

export function goOnline(page) {
  return emulateNetwork(page, false);
}
