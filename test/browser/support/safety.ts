export function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function openReportFromChat(page, displayName) {
  await page.getByRole("tab", { name: /^Matches/ }).click();
  await page.getByRole("button", { name: `${displayName},` }).click();
  await clickButton(page, "More options");
  await clickButton(page, "Report");
}
