import AxeBuilder from '@axe-core/playwright';
import { expect } from './test';

const MIN_TARGET_SIZE = 44;
const TRANSITION_MS = 350;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
  .map(role => `[role="${role}"]`)
  .join(',');

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

function findUndersizedTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const { offsetWidth: width, offsetHeight: height } = control;
        const isUndersized = width > 0 && Math.min(width, height) < minSize;
        const label = control.getAttribute('aria-label') ?? control.textContent;
        return isUndersized ? [`${label}: ${width}×${height}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

/** Writes screenshots/WIDTH/NAME.png and checks the screen's accessibility. */
export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${page.viewportSize().width}/${name}.png` });
  expect.soft(await findUndersizedTargets(page), `${name}: undersized targets`).toEqual([]);
  if (!process.env.SKIP_AXE) {
    expect.soft(await findSeriousViolations(page), `${name}: axe violations`).toEqual([]);
  }
}
