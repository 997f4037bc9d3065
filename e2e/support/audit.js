import path from 'node:path';
import { PHONE, TABLET } from './app.js';
import { setFontScale } from './fontScale.js';
import { findWcagFaults, settled } from './inspect.js';
import { findLayoutFaults } from './layoutFaults.js';

const SMALL_PHONE = { width: 320, height: 640 };

const SETUPS = [
  { name: '320', viewport: SMALL_PHONE, fontScale: 1 },
  { name: '320-large-text', viewport: SMALL_PHONE, fontScale: 2 },
  { name: '1024', viewport: TABLET, fontScale: 1 },
  { name: '390', viewport: PHONE, fontScale: 1 },
];

/**
 * Everything that is wrong with what a page shows, at each size. `largeText` needs `allowFontScale`.
 * With SCREENSHOT_DIR set, a picture of each size is saved there under `name`.
 */
export async function audit(page, name, { largeText, ...layoutOptions }) {
  const faults = await findWcagFaults(page);
  const folder = process.env.SCREENSHOT_DIR;
  for (const setup of SETUPS.filter(({ fontScale }) => largeText || fontScale === 1)) {
    await page.setViewportSize(setup.viewport);
    if (largeText) await setFontScale(page, setup.fontScale);
    await settled(page);
    const found = await page.evaluate(findLayoutFaults, layoutOptions);
    faults.push(...found.map((fault) => `At ${setup.name}: ${fault}`));
    if (folder) await page.screenshot({ path: path.join(folder, `${name}-${setup.name}.png`) });
  }
  return faults.map((fault) => `${name}. ${fault}`);
}
