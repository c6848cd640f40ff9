/** Locates the cards in Discover: all of them, or the one of `displayName`. */
export function getCards(page, displayName = "") {
  return page.getByRole("button", { name: new RegExp(`^${displayName}.*Photo checked$`) });
}

export async function nudgeFromDiscover(page, displayName) {
  await getCards(page, displayName).click();
  await page.getByRole("button", { name: /^Nudge · / }).click();
}

/** Nudges on the server, for a sender who has no page open. */
export async function sendNudgeAs(server, sender, { profileId }) {
  await server.callAs(sender, "buildBatch");
  return server.callAs(sender, "nudge", { profileId });
}

export function createMembers(server, displayNames) {
  return Promise.all(displayNames.map((displayName) => server.createMember({ displayName })));
}
