import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createSignInLink } from '../../server/accounts/grants.js';
import { WEB_BUILD_DIR } from '../../server/http/webApp.js';
import { chromiumPath } from '../../testing/chromium.js';
import { startTestServer } from '../../testing/server.js';
import { waitFor } from '../../testing/waitFor.js';
import { sharedBrowser } from './browser.js';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

const webDir = path.resolve(process.env.WEB_BUILD_DIR || WEB_BUILD_DIR);

const NO_CHROMIUM = 'No Chromium on PATH or in CHROMIUM';

/** `test`. Without Chromium it is skipped with that reason, except in CI, where it fails. */
export function browserTest(name, run) {
  if (chromiumPath) return test(name, run);
  if (process.env.CI === 'true') return test(name, () => assert.fail(NO_CHROMIUM));
  return test(name, { skip: NO_CHROMIUM });
}

/** The real server (see `startTestServer`), serving the web build. */
export function startAppServer(t, options) {
  assert.ok(existsSync(`${webDir}/index.html`), `There is no web build in ${webDir}`);
  return startTestServer(t, { webDir, ...options });
}

/** A page in a new browser profile. An uncaught error in it fails the test. */
export async function openPage(t, server, options) {
  const browser = await sharedBrowser();
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: PHONE,
    timezoneId: 'UTC',
    permissions: ['notifications'],
    ...options,
  });
  const crashes = [];
  context.on('weberror', (report) => crashes.push(report.error().stack));
  t.after(async () => {
    await context.close();
    assert.deepEqual(crashes, []);
  });
  return context.newPage();
}

const sitesHeading = (page) => page.getByRole('heading', { name: 'Sites', exact: true });

/** The one-time address that signs a browser in as a client from `server.signIn()`. */
export const signInLink = (server, { user }) =>
  createSignInLink(server.context.db, user.id, server.url, server.clock.now());

/** A page signed in as a client from `server.signIn()`, and showing `path`, such as `/app/account`. */
export async function openSignedIn(t, server, client, { path: address, ...options } = {}) {
  const page = await openPage(t, server, options);
  await page.goto(await signInLink(server, client));
  await sitesHeading(page).waitFor();
  if (address) await page.goto(address);
  return page;
}

/** Signs in as a person does: the app's form, the server's page, and the code from the console. */
export async function signInThroughPage(t, page, email) {
  const printed = t.mock.method(console, 'log', () => {});
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const [code] = await waitFor(() => /\d{6}$/.exec(printed.mock.calls.at(-1)?.arguments[0]));
  printed.mock.restore();
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await sitesHeading(page).waitFor();
}

/** Cuts the page off from the network, or puts it back. */
export const setOffline = (page, offline = true) => page.context().setOffline(offline);
