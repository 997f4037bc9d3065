import assert from 'node:assert/strict';
import path from 'node:path';
import axe from 'axe-core';

/** Fails with a list of the WCAG A and AA rules that the page breaks. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
  );
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  assert.deepEqual(found, []);
}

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
