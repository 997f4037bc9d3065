import { after } from 'node:test';
import { chromium } from 'playwright-core';
import { LAUNCH_OPTIONS } from '../../testing/chromium.js';

let launching = null;

/** One browser for all the tests of a file. */
export const sharedBrowser = () => (launching ??= chromium.launch(LAUNCH_OPTIONS));

after(async () => (await launching)?.close());
