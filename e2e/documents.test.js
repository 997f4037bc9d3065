import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { documentForm } from '../testing/uploads.js';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { button, chooseFile, press } from './support/interact.js';

const LONG_PRESS_MS = 800;

async function openDocuments(t) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner, { name: 'Ridge Farm' });
  const page = await openSignedIn(t, server, owner, { path: '/app/documents' });
  await page.getByText('No documents yet').waitFor();
  return { server, owner, site, page };
}

const storedFileCount = (page) =>
  page.evaluate(async () => (await (await caches.open('solar-monitor-files')).keys()).length);

browserTest('a PDF is uploaded to a site, shared by a long press, read and deleted', async (t) => {
  const { owner, site, page } = await openDocuments(t);
  const buffer = await page.pdf();
  await press(page, /Ridge Farm/);
  await page.waitForURL(/siteId/);
  await chooseFile(page, 'Add document', {
    name: 'Inverter.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await page.getByLabel('Category').selectOption('manual');
  await press(page, 'Upload');
  const row = button(page, /Inverter.*Manual/);
  await row.waitFor();

  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    row.click({ delay: LONG_PRESS_MS }),
  ]);
  assert.equal(saved.suggestedFilename(), 'Inverter.pdf');
  assert.deepEqual(await readFile(await saved.path()), buffer);

  await row.click();
  await page.getByTitle('Inverter').or(button(page, 'Open in another app')).waitFor();
  await press(page, 'Delete document');
  await press(page, 'Delete');
  await page.getByRole('heading', { name: 'No documents yet' }).waitFor();
  assert.deepEqual(await owner.get(`/documents?siteId=${site.id}`), []);
  await waitFor(async () => (await storedFileCount(page)) === 0);
});

browserTest('a web page dressed as a PDF is refused, with the reason', async (t) => {
  const { page } = await openDocuments(t);
  const buffer = Buffer.from('<!doctype html><h1>Not a PDF</h1>');
  await chooseFile(page, 'Add document', { name: 'page.pdf', mimeType: 'application/pdf', buffer });
  await press(page, 'Upload');
  await page.getByText('The file must be one of: PDF').waitFor();
});

browserTest('an opened document stays readable offline, and goes at sign-out', async (t) => {
  const { owner, page } = await openDocuments(t);
  const file = await page.screenshot();
  await owner.post('/documents', documentForm({ file, title: 'Wiring photo' }));
  await owner.post('/documents', documentForm({ title: 'Never opened' }));
  await page.reload();
  const picture = page.getByRole('img', { name: 'Wiring photo' });
  await press(page, /Wiring photo/);
  await picture.waitFor();

  await page.route('**/documents/*/file', (route) => route.abort());
  await page.reload();
  await picture.waitFor();
  await setOffline(page);
  await page.getByRole('button', { name: 'Delete document', disabled: true }).waitFor();

  await setOffline(page, false);
  await page.goto('/app/documents');
  await press(page, /Never opened/);
  await button(page, 'Retry').waitFor();

  await page.goto('/app/account');
  assert.equal(await storedFileCount(page), 1);
  await press(page, 'Sign out');
  await waitFor(async () => (await storedFileCount(page)) === 0);
});
