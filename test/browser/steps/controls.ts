export function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function clickSheetButton(page, name) {
  return clickButton(page.getByRole("dialog"), name);
}

/** Matches `name` as a prefix, because a badge count can follow it. */
export function getTab(page, name) {
  return page.getByRole("tab", { name: new RegExp(`^${name}`) });
}

export function openTab(page, name) {
  return getTab(page, name).click();
}
