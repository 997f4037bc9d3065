import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { openSpool } from './spool.js';

/** Each server and key has its own spool, so that one site's reports never reach another. */
export function spoolFileFor(folder, server, key) {
  mkdirSync(folder, { recursive: true });
  const hash = createHash('sha256').update(`${new URL(server).href} ${key}`);
  return path.join(folder, `${hash.digest('hex').slice(0, 16)}.spool`);
}

/** The other spools beside this one that hold reports and that no gateway is sending. */
export function strandedSpools(file) {
  const folder = path.dirname(file);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.spool') && name !== path.basename(file))
    .flatMap((name) => {
      const other = path.join(folder, name);
      try {
        const spool = openSpool(other);
        spool.close();
        return spool.waiting > 0 ? [{ file: other, waiting: spool.waiting }] : [];
      } catch {
        return [];
      }
    });
}
