import { existsSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const FLAGS = ['--disable-gpu', '--disable-quic'];

/** The CHROMIUM setting, or else the first Chromium on PATH. Undefined if there is none. */
export const chromiumPath =
  process.env.CHROMIUM ||
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);

let launching = null;

/** One browser for all the tests of a file. */
export const sharedBrowser = () =>
  (launching ??= chromium.launch({ executablePath: chromiumPath, args: FLAGS }));

after(async () => (await launching)?.close());
