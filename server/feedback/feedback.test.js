import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/timing.js';
import { countRows } from '../../testing/countRows.js';
import { startTestServer } from '../../testing/server.js';
import { download, formOf, pdfBytes, PNG_BYTES } from '../../testing/uploads.js';

const inputs = { consumptionKwh: 10, pvKwp: 5, sunHours: 4, batteryKwh: 4, tariffPerKwh: 0.25 };

test('a thread holds messages, calculator results and screenshots, for its user alone', async (t) => {
  const server = await startTestServer(t);
  const [user, other] = [await server.signIn(), await server.signIn('other@example.com')];
  const attachment = { type: 'calculator', inputs, result: { yearlySavings: 1e6 } };
  const sent = [
    await user.post('/feedback', { body: 'Hello', from: 'support' }),
    await user.post('/feedback', { body: 'Is this right?', attachment }),
    await user.post('/feedback', formOf({ body: 'Look', screenshot: PNG_BYTES })),
  ];
  assert.deepEqual(await user.get('/feedback'), sent);
  assert.deepEqual([sent[0].from, sent[0].attachment], ['user', null]);
  assert.deepEqual(sent[1].attachment.result, {
    dailyYieldKwh: 16,
    selfUsePct: 50,
    yearlySavings: 730,
  });

  await server.skip(DAY_MS);
  const { fileUrl } = sent[2].attachment;
  assert.deepEqual((await download(server, user, fileUrl)).bytes, PNG_BYTES);
  assert.deepEqual(await other.get('/feedback'), []);
  assert.equal((await other.request('GET', fileUrl)).status, 404);
});

test('a wrong message is refused by field, and its file is not kept', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signIn();
  const refusals = [
    [undefined, 'body'],
    [{ body: 'x'.repeat(2001) }, 'body'],
    [{ body: 'Hi', attachment: 'text' }, 'attachment'],
    [{ body: 'Hi', attachment: { type: 'calculator' } }, 'attachment.inputs.pvKwp'],
    [{ body: 'Hi', attachment: { type: 'screenshot', inputs } }, 'attachment.type'],
    [formOf({ body: 'Hi', screenshot: pdfBytes() }), 'file'],
    [formOf({ screenshot: PNG_BYTES }), 'body'],
  ];
  for (const [message, field] of refusals) {
    const { body } = await user.request('POST', '/feedback', message);
    assert.ok(body.error?.fields?.[field], field);
  }
  assert.equal(await countRows(server, 'files'), 0);
});

test('an account can send 100 messages a day', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signIn();
  for (let sent = 0; sent < 100; sent += 1) await user.post('/feedback', { body: 'Hi' });
  assert.equal((await user.request('POST', '/feedback', { body: 'Hi' })).status, 429);
  await server.skip(DAY_MS);
  await user.post('/feedback', { body: 'Hi' });
});

test('a message is the same text with a screenshot as without', async (t) => {
  const server = await startTestServer(t);
  const user = await server.signIn();
  const body = `<b>${'a\n'.repeat(996)}</b> `;
  const sent = await user.post('/feedback', formOf({ body, screenshot: PNG_BYTES }));
  assert.equal(sent.body, body.trim());
  assert.equal((await user.post('/feedback', { body })).body, sent.body);
});
