import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { resolveFromRoot } from "../../../scripts/paths";
import { VIEWPORTS } from "./browserOptions";

const FAILING_IMPACTS = ["serious", "critical"];

function waitForAssets(page) {
  return page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => {
        const { top, left, width } = image.getBoundingClientRect();
        // A lazy image outside the viewport never starts loading.
        return image.complete || width === 0 || top >= innerHeight || left >= innerWidth;
      }),
  );
}

async function findAccessibilityViolations(page) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames; the app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function writeScreenshot(page, fileName, viewport) {
  await page.setViewportSize(viewport);
  await waitForAssets(page);
  const path = resolveFromRoot("artifacts/screens", `${fileName}.png`);
  await page.screenshot({ path, animations: "disabled" });
}

/**
 * Writes `name`.png, `name`.small.png and `name`.desktop.png to artifacts/screens, and fails the
 * test on a serious or critical axe finding.
 */
export async function captureScreen(page, name) {
  await writeScreenshot(page, name, VIEWPORTS.phone);
  expect.soft(await findAccessibilityViolations(page), `axe findings on ${name}`).toEqual([]);
  await writeScreenshot(page, `${name}.small`, VIEWPORTS.small);
  await writeScreenshot(page, `${name}.desktop`, VIEWPORTS.desktop);
  await page.setViewportSize(VIEWPORTS.phone);
}

/** Waits until `text` is visible, then calls `captureScreen`. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
