import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROGRAM, runNode, scratchFolder } from '../testing/gatewayProcess.js';
import { startTestServer } from '../testing/server.js';

test('serve says what to do when its port is taken', async (t) => {
  const { HOST, PORT } = (await startTestServer(t, { sqlite: true })).env;
  const env = { HOST, PORT, DATA_DIR: scratchFolder(t), DATABASE_URL: '' };
  const second = runNode(t, [PROGRAM, 'serve'], env);
  assert.equal(await second.exited, 1);
  assert.match(second.output, new RegExp(`Port ${PORT} is in use.*set PORT`));
});
