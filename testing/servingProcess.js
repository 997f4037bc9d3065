import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { apiClient } from './apiClient.js';
import { PROGRAM } from './gatewayProcess.js';
import { waitFor } from './waitFor.js';

export async function freePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/**
 * Runs `solar-monitor serve` until `t` ends, and resolves once /health answers. Its log gathers in
 * `output`, or goes to the open file `logFile`.
 */
export async function startServingProcess(t, env, { logFile = 'pipe' } = {}) {
  const child = spawn(process.execPath, [PROGRAM, 'serve'], {
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, logFile],
  });
  const exited = once(child, 'close').then(([code]) => code);
  const url = `http://${env.HOST}:${env.PORT}`;
  const serving = {
    url,
    pid: child.pid,
    output: '',
    health: async () => (await apiClient(url).request('GET', '/health')).status,
    kill(signal) {
      child.kill(signal);
      return exited;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (serving.output += text));
  }
  t.after(() => serving.kill('SIGKILL'));
  await waitFor(() => {
    if (child.exitCode !== null) throw new Error(`The server ended: ${serving.output}`);
    return serving.health().catch(() => false);
  });
  return serving;
}
