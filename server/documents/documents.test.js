import assert from 'node:assert/strict';
import http from 'node:http';
import { test } from 'node:test';
import {
  MAX_DOCUMENTS_PER_LIST,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_BYTES_PER_ACCOUNT,
} from '../../domain/limits.js';
import { HOUR_MS } from '../../domain/timing.js';
import { countRows } from '../../testing/countRows.js';
import { startTestServer } from '../../testing/server.js';
import { documentForm, download, pdfBytes, PNG_BYTES } from '../../testing/uploads.js';
import { waitFor } from '../../testing/waitFor.js';
import { appendChunk, createFile } from './files.js';

const FORM_TYPE = 'multipart/form-data; boundary=edge';
const FILE_START = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

async function setUp(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const upload = (fields) => owner.request('POST', '/documents', documentForm(fields));
  return { server, owner, upload };
}

async function assertNothingStored(server) {
  assert.deepEqual(
    [await countRows(server, 'files'), await countRows(server, 'fileChunks')],
    [0, 0],
  );
}

test('a file of the largest size comes back byte for byte, and deleting it frees it', async (t) => {
  const { server, owner, upload } = await setUp(t);
  const file = pdfBytes(MAX_UPLOAD_BYTES);
  const { body: document } = await upload({ file });
  assert.deepEqual([document.mime, document.size], ['application/pdf', MAX_UPLOAD_BYTES]);
  assert.deepEqual(await owner.get(`/documents/${document.id}`), document);
  assert.ok(file.equals((await download(server, owner, document.fileUrl)).bytes));
  await owner.delete(`/documents/${document.id}`);
  await assertNothingStored(server);
});

test("a site's documents and an account's are listed apart, newest first", async (t) => {
  const { server, owner, upload } = await setUp(t);
  const site = await server.addSite(owner);
  const viewer = await server.addMember(site, 'viewer');
  const { body: own } = await upload();
  const { body: older } = await upload({ siteId: site.id });
  const { body: newer } = await upload({ siteId: site.id, file: PNG_BYTES });
  assert.equal(newer.mime, 'image/png');
  assert.deepEqual(await viewer.get(`/documents?siteId=${site.id}`), [newer, older]);
  assert.deepEqual(await owner.get('/documents'), [own]);
  assert.deepEqual(await viewer.get('/documents'), []);
  assert.equal((await viewer.request('GET', own.fileUrl)).status, 404);
  assert.equal((await viewer.request('DELETE', `/documents/${own.id}`)).status, 404);
});

test('a refused upload names its cause and leaves nothing behind', async (t) => {
  const { server, owner, upload } = await setUp(t);
  const refusals = [
    [{ file: pdfBytes(MAX_UPLOAD_BYTES + 1) }, 413, /at most 25 MB/],
    [{ file: Buffer.from('<!doctype html><script>1</script>') }, 422, /PDF, PNG/],
    [{ file: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>') }, 422, /PDF, PNG/],
    [{ file: Buffer.alloc(5_000_000, 'text') }, 422, /PDF, PNG/],
    [{ file: Buffer.alloc(0) }, 422, /empty/],
    [{ file: undefined }, 422, /Choose a file/],
    [{ second: pdfBytes() }, 413, /files/],
    [{ title: ' ' }, 422, /Title is required/],
    [{ category: 'recipe' }, 422, /Category must be/],
    [{ siteId: 'nowhere' }, 404, /No such site/],
  ];
  for (const [fields, status, message] of refusals) {
    const reply = await upload(fields);
    assert.match(reply.body.error.message, message);
    assert.equal(reply.status, status, String(message));
    await assertNothingStored(server);
  }
  assert.equal((await owner.request('POST', '/documents', { title: 'JSON' })).status, 422);
});

test('a broken form is refused', async (t) => {
  const { server, owner } = await setUp(t);
  const forms = [
    ['multipart/form-data', 'no boundary'],
    [FORM_TYPE, 'not a form'],
    [FORM_TYPE, `${FILE_START}%PDF-1.7 and then it stops`],
  ];
  for (const [type, body] of forms) {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
    const reply = await fetch(`${server.url}/documents`, { method: 'POST', headers, body });
    assert.equal(reply.status, 422, body);
  }
  await assertNothingStored(server);
});

test('an upload that loses its connection is removed', async (t) => {
  const { server, owner } = await setUp(t);
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': FORM_TYPE };
  const request = http.request(`${server.url}/documents`, { method: 'POST', headers });
  request.on('error', () => {}).write(Buffer.concat([Buffer.from(FILE_START), pdfBytes(1e6)]));
  await waitFor(() => countRows(server, 'fileChunks'));
  request.destroy();
  await waitFor(async () => (await countRows(server, 'files')) === 0);
});

test('an upload that a crash cut short is swept away, but not while it may be running', async (t) => {
  const { server, owner } = await setUp(t);
  const { db } = server.context;
  const file = await createFile(
    db,
    { uploadedBy: owner.user.id, mime: 'image/png' },
    server.clock.now(),
  );
  await appendChunk(db, file, PNG_BYTES);
  await server.skip(0);
  assert.equal(await countRows(server, 'fileChunks'), 1);
  await server.skip(HOUR_MS + 1);
  await assertNothingStored(server);
});

test('a download never runs as a page, whatever the file and its title hold', async (t) => {
  const { server, owner, upload } = await setUp(t);
  const file = Buffer.from('%PDF-1.7\n<html><script>1</script></html>');
  const { body } = await upload({ file, title: '../Wärme "1"\r\nset-cookie: a=b ☀.html' });
  const { headers } = await download(server, owner, body.fileUrl);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('set-cookie'), null);
  assert.match(headers.get('content-security-policy'), /^sandbox;/);
  assert.match(headers.get('content-disposition'), /^attachment; .*\.pdf$/);
});

test('the upload quota holds for uploads that arrive together', async (t) => {
  const { server, owner, upload } = await setUp(t);
  const { body: large } = await upload();
  const size = MAX_UPLOAD_BYTES_PER_ACCOUNT - 150;
  await server.context.db.updateTable('files').set({ size }).execute();
  const replies = await Promise.all([upload(), upload(), upload()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 413, 413]);
  await owner.delete(`/documents/${large.id}`);
  assert.equal((await upload()).status, 201);
});

test('a list of documents has a limit, and the other lists keep their room', async (t) => {
  const { server, owner, upload } = await setUp(t);
  const { db } = server.context;
  const site = await server.addSite(owner);
  await upload({ siteId: site.id });
  const ids = Array.from({ length: MAX_DOCUMENTS_PER_LIST - 2 }, () => crypto.randomUUID());
  for (const table of ['files', 'documents']) {
    const model = await db.selectFrom(table).selectAll().executeTakeFirst();
    const copies = ids.map((id) => ({ ...model, id }));
    await db.insertInto(table).values(copies).execute();
  }
  const replies = await Promise.all([1, 2, 3].map(() => upload({ siteId: site.id })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422, 422]);
  assert.equal((await upload()).status, 201);

  await db.deleteFrom('documents').where('id', 'in', ids.slice(0, 5)).execute();
  await server.skip(0);
  assert.equal(await countRows(server, 'files'), MAX_DOCUMENTS_PER_LIST + 1 - 5);
});
