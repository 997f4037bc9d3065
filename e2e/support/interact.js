import { assertAccessible, screenshot } from './inspect.js';

// A dialog fades in, and until it has, its text lacks contrast.
const FADE_MS = 300;

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Taps a button that opens the file picker, and picks `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export async function inspect(page, name) {
  await page.waitForTimeout(FADE_MS);
  await screenshot(page, name);
  await assertAccessible(page);
}
