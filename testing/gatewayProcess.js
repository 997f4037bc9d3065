import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROGRAM = fileURLToPath(new URL('../bin/solar-monitor.js', import.meta.url));

export function scratchFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'solar-monitor-gateway-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs Node until the test `t` ends. `output` grows as it prints; `exited` gives its exit code. */
export function runNode(t, args, env) {
  const child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
  const run = {
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    kill(signal) {
      child.kill(signal);
      return run.exited;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  t.after(() => run.kill('SIGKILL'));
  return run;
}

/** Runs `solar-monitor gateway ...` for a site of a test server. */
export const runGateway = (t, server, site, args, env) =>
  runNode(t, [PROGRAM, 'gateway', ...args, '--server', server.url], {
    GATEWAY_KEY: site.gatewayKey,
    DATA_DIR: scratchFolder(t),
    ...env,
  });
