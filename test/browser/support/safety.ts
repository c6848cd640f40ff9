export function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function createMatchedPair(server, theoOptions = {}) {
  const maya = await server.createMember({ displayName: "Maya" });
  const theo = await server.createMember({ displayName: "Theo", gender: "man", ...theoOptions });
  return { maya, theo, matchId: await server.createMatch(maya, theo) };
}

export async function openReportFromChat(page, displayName) {
  await page.getByRole("tab", { name: /^Matches/ }).click();
  await page.getByRole("button", { name: displayName }).click();
  await clickButton(page, /^More/);
  await clickButton(page, "Report");
}
