import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { sqliteFile } from '../server/db/sqlite.js';
import { apiClient } from '../testing/apiClient.js';
import { PROGRAM, runNode, scratchFolder } from '../testing/gatewayProcess.js';
import { createStorage, startTestServer } from '../testing/server.js';
import { postReports } from '../testing/sockets.js';
import { documentForm, download, formOf, pdfBytes, PNG_BYTES } from '../testing/uploads.js';

async function admin({ env }, ...args) {
  const { stdout } = await promisify(execFile)(process.execPath, [PROGRAM, 'admin', ...args], {
    env,
  });
  return stdout.trimEnd();
}

test('admin token prints only a token, which the running server accepts', async (t) => {
  const server = await startTestServer(t);
  const token = await admin(server, 'token', '--email', 'Ada@Example.com');
  assert.equal((await apiClient(server.url, token).get('/me')).email, 'ada@example.com');
  await assert.rejects(admin(server, 'token', '--email', 'ada'), /Enter an e-mail address/);
});

test('admin link prints a link that signs in once', async (t) => {
  const server = await startTestServer(t);
  const link = await admin(server, 'link', '--email', 'ada@example.com');
  const [page, grant] = link.split('?grant=');
  assert.equal(page, `${server.url}/app/signed-in`);
  assert.equal(
    (await server.anonymous.post('/auth/token', { grant })).user.email,
    'ada@example.com',
  );
  assert.equal((await server.anonymous.request('POST', '/auth/token', { grant })).status, 401);
});

test("admin feedback lists, shows and answers, and keeps users' text off the terminal's controls", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signIn('ada@example.com');
  const thread = ['feedback', '--email', 'ada@example.com'];
  const body = 'Help\u001b[2J\u009b\u202e\nplease';
  const { id } = await user.post('/feedback', formOf({ body, screenshot: PNG_BYTES }));
  assert.match(
    await admin(server, 'feedback'),
    /^\S+ +waiting +ada@example\.com +Help \[2J +please$/,
  );

  const folder = path.join(server.env.DATA_DIR, 'screenshots');
  const shown = await admin(server, ...thread, '--reply', 'On it', '--screenshots', folder);
  assert.match(shown, /\| Help \[2J +\n {2}\| please\n.*\n\S+ +support\n {2}\| On it$/);
  assert.deepEqual(await readFile(path.join(folder, `${id}.png`)), PNG_BYTES);
  const reply = (await user.get('/feedback')).at(-1);
  assert.deepEqual([reply.from, reply.body], ['support', 'On it']);

  await assert.rejects(admin(server, ...thread, '--reply', ' '), /Message is required/);
  await assert.rejects(admin(server, 'feedback', '--reply', 'Hi'), /--email/);
  await assert.rejects(admin(server, 'feedback', '--email', 'no@example.com'), /No account/);
});

test('a backup taken under load restores whole', async (t) => {
  const server = await startTestServer(t, { sqlite: true });
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const file = pdfBytes(1_000_000);
  let socPct = 30;
  async function work() {
    socPct = socPct === 18 ? 25 : 18;
    await postReports(server, site, [{ points: [{ serial: 'B1', socPct }] }]);
    await owner.post('/documents', documentForm({ file, siteId: site.id }));
  }
  await work();
  const [alert] = await owner.get(`/sites/${site.id}/alerts`);

  let finished = false;
  const backup = admin(server, 'backup').finally(() => (finished = true));
  while (!finished) await work();
  const copy = await backup;
  assert.deepEqual(await readdir(path.dirname(copy)), [path.basename(copy)]);
  await assert.rejects(admin(server, 'backup', copy), /already exists/);

  const { env, remove } = await createStorage({ sqlite: true });
  await copyFile(copy, sqliteFile(env.DATA_DIR));
  const restored = await startTestServer(t, { sqlite: true, env });
  t.after(remove);
  const client = apiClient(restored.url, owner.token);
  assert.equal((await client.get(`/alerts/${alert.id}`)).value, 18);
  assert.ok([18, 25].includes((await client.get(`/sites/${site.id}`)).latest.socPct));
  const documents = await client.get(`/documents?siteId=${site.id}`);
  assert.ok(documents.length > 0);
  for (const { fileUrl } of documents) {
    assert.ok(file.equals((await download(restored, owner, fileUrl)).bytes));
  }
});

test('admin backup explains itself when there is no SQLite database to copy', async (t) => {
  const { env, remove } = await createStorage({ sqlite: true });
  t.after(remove);
  await assert.rejects(admin({ env }, 'backup'), /There is no database/);
  const onPostgres = { ...env, DATABASE_URL: 'postgres://solar.invalid/solar' };
  await assert.rejects(admin({ env: onPostgres }, 'backup'), /pg_dump/);
});

test('admin backup makes a folder that is missing, so that it works again the next night', async (t) => {
  const server = await startTestServer(t, { sqlite: true });
  const folder = path.join(scratchFolder(t), 'backups');
  await admin(server, 'backup', folder);
  await admin(server, 'backup', folder);
  assert.equal((await readdir(folder)).length, 2);
});

test('a command that finds no database says that it starts one', async (t) => {
  const env = { DATA_DIR: scratchFolder(t), DATABASE_URL: '' };
  const run = runNode(t, [PROGRAM, 'admin', 'link', '--email', 'ada@example.com'], env);
  assert.equal(await run.exited, 0);
  assert.match(run.output, /Starting a new database at .* set DATA_DIR/);
});
