import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The CHROMIUM setting, or else the first Chromium on PATH. Undefined if there is none. */
export const chromiumPath =
  process.env.CHROMIUM ||
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);

export const LAUNCH_OPTIONS = {
  executablePath: chromiumPath,
  args: ['--disable-gpu', '--disable-quic'],
};
