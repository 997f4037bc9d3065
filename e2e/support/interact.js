export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const press = (page, name) => button(page, name).click();

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Taps a button that opens the file picker, and picks `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(file);
}
