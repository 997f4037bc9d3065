import assert from 'node:assert/strict';
import path from 'node:path';
import axe from 'axe-core';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits for the fonts, for a dialog to fade in, and for layouts that follow a measurement. */
export async function settled(page) {
  await page.waitForFunction(() => {
    const title = document.querySelector('[aria-modal=true] [role=heading]');
    const isOpaque = (element) =>
      !element || (getComputedStyle(element).opacity === '1' && isOpaque(element.parentElement));
    return document.fonts.status === 'loaded' && isOpaque(title);
  });
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}

/** The WCAG A and AA rules that the page breaks, as axe-core finds them. */
export async function findWcagFaults(page) {
  await settled(page);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'], iframes: false }),
    WCAG,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

export const assertAccessible = async (page) => assert.deepEqual(await findWcagFaults(page), []);

/** With SCREENSHOT_DIR set, saves the page there as NAME-390.png and NAME-1024.png. */
export async function screenshot(page, name, { widths = [390, 1024], height } = {}) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  const original = page.viewportSize();
  for (const width of widths) {
    await page.setViewportSize({ width, height: height ?? original.height });
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(folder, `${name}-${width}.png`) });
  }
  await page.setViewportSize(original);
}
