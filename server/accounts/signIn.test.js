import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../domain/timing.js';
import { apiClient } from '../../testing/apiClient.js';
import { countRows } from '../../testing/countRows.js';
import { startTestServer } from '../../testing/server.js';
import { startSmtpServer } from '../../testing/smtpServer.js';
import { waitFor } from '../../testing/waitFor.js';

// The example of RFC 7636, appendix B.
const VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
const PHONE = { returnTo: 'solarmonitor://signed-in', codeChallenge: CHALLENGE };
const EMAIL = 'ada@example.com';

const codeIn = (text) => /\b\d{6,}\b/.exec(text)[0];
const otherThan = (code) => (code[0] === '0' ? '1' : '0') + code.slice(1);
const grantIn = ({ location }) => location.split('grant=')[1];

async function submit(url, code) {
  const body = new URLSearchParams({ code });
  const reply = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  return {
    status: reply.status,
    location: reply.headers.get('location'),
    html: await reply.text(),
  };
}

async function setUp(t, env) {
  // Replies do not wait for their mail, so the last of it must go before the SMTP server stops.
  t.after(() => Promise.allSettled(sent.mock.calls.map(({ result }) => result)));
  const smtp = await startSmtpServer(t);
  const server = await startTestServer(t, { env: { SMTP_URL: smtp.url, ...env } });
  const sent = t.mock.method(server.context.mailer, 'send');
  const ask = (fields, headers) =>
    server.app.inject({
      method: 'POST',
      url: '/auth/start',
      headers: { host: new URL(server.url).host, ...headers },
      payload: { email: EMAIL, ...PHONE, ...fields },
    });
  async function start(fields, headers) {
    const seen = smtp.messages.length;
    const { pathname } = new URL((await ask(fields, headers)).json().url);
    const mail = await waitFor(() => smtp.messages[seen]);
    return { url: server.url + pathname, code: codeIn(mail.text), mail };
  }
  const trade = (body) => server.anonymous.request('POST', '/auth/token', body);
  return { server, smtp, ask, start, trade };
}

test('an e-mailed code signs in, and neither it nor its grant works twice', async (t) => {
  const { server, start, trade } = await setUp(t);
  const { url, code, mail } = await start({ email: ' Ada@Example.com ' });
  assert.deepEqual(mail.to, [EMAIL]);
  const stored = await server.context.db.selectFrom('signIns').selectAll().executeTakeFirst();
  assert.ok(!Object.values(stored).some((value) => value === code || url.endsWith(`/${value}`)));

  const page = await fetch(url);
  assert.equal(page.headers.get('cache-control'), 'no-store');
  assert.ok(!(await page.text()).includes(code));

  const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
  const replies = await Promise.all([submit(url, typed), submit(url, typed)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [303, 410]);
  const accepted = replies.find(({ location }) => location);
  assert.match(accepted.location, /^solarmonitor:\/\/signed-in\?grant=/);

  const body = { grant: grantIn(accepted), codeVerifier: VERIFIER };
  const trades = await Promise.all([trade(body), trade(body)]);
  assert.deepEqual(trades.map(({ status }) => status).sort(), [200, 401]);
  const { token, user } = trades.find(({ status }) => status === 200).body;
  assert.equal(user.email, EMAIL);
  assert.deepEqual(await apiClient(server.url, token).get('/me'), user);
});

test('a grant is useless without its verifier, and soon expires', async (t) => {
  const { server, start, trade } = await setUp(t);
  const { url, code } = await start();
  const grant = grantIn(await submit(url, code));
  assert.equal((await trade({ grant })).status, 401);
  assert.equal((await trade({ grant, codeVerifier: CHALLENGE })).status, 401);
  server.clock.skip(2 * MINUTE_MS);
  assert.equal((await trade({ grant, codeVerifier: VERIFIER })).status, 401);
});

test('a code lasts ten minutes, and nothing of it is kept after a day', async (t) => {
  const { server, start } = await setUp(t);
  const { url, code } = await start();
  await server.skip(10 * MINUTE_MS);
  assert.equal((await submit(url, code)).status, 410);
  await server.skip(DAY_MS);
  assert.equal(await countRows(server, 'signIns'), 0);
});

test('five wrong guesses end a code, but an incomplete one costs nothing', async (t) => {
  const { start } = await setUp(t);
  const { url, code } = await start();
  assert.match((await submit(url, '12')).html, /Enter all 6 digits/);
  assert.match((await submit(url, otherThan(code))).html, /4 tries left/);
  await Promise.all(Array.from({ length: 4 }, () => submit(url, otherThan(code))));
  assert.equal((await submit(url, code)).status, 410);
});

test('after 25 guesses in a day codes get long, and the owner can still sign in', async (t) => {
  const { server, start } = await setUp(t);
  async function useUpCode() {
    const { url, code } = await start();
    await Promise.all(Array.from({ length: 5 }, () => submit(url, otherThan(code))));
  }
  for (let used = 0; used < 4; used += 1) await useUpCode();
  await server.skip(11 * MINUTE_MS);
  const spare = await start();
  await useUpCode();
  assert.equal((await submit(spare.url, spare.code)).status, 410);

  await useUpCode();
  const { url, code } = await start();
  assert.equal(code.length, 10);
  assert.match((await submit(url, code.slice(4))).html, /10-digit code.*Enter all 10 digits/s);
  assert.match((await submit(url, otherThan(code))).html, /4 tries left/);
  assert.equal((await submit(url, code)).status, 303);
  await server.skip(DAY_MS);
  assert.equal((await start()).code.length, 6);
});

test("codes are limited, but one client cannot use up an address's", async (t) => {
  const { server, ask } = await setUp(t);
  await server.signIn();
  const from = (client) => ({ 'x-forwarded-for': client });
  for (let n = 1; n <= 6; n += 1) {
    assert.equal((await ask({}, from('198.51.100.1'))).statusCode, n <= 5 ? 200 : 429);
  }
  for (let n = 6; n <= 31; n += 1) {
    assert.equal((await ask({}, from(`192.0.2.${n}`))).statusCode, n <= 30 ? 200 : 429);
  }
  for (let n = 1; n <= 31; n += 1) {
    const reply = await ask({ email: `user${n}@example.com` }, from(`2001:db8::${n}`));
    assert.equal(reply.statusCode, n <= 30 ? 200 : 429);
  }
  await server.skip(10 * MINUTE_MS);
  assert.equal((await ask({}, from('2001:db8::1'))).statusCode, 200);
});

test('no reply tells a stranger from an account, and the stranger gets no mail', async (t) => {
  const { server, smtp, ask } = await setUp(t);
  await server.signIn(EMAIL);
  async function repliesFor(email) {
    const { url } = (await ask({ email })).json();
    const pages = [await (await fetch(url)).text(), (await submit(url, '000000')).html];
    return pages.join().replaceAll(email, '');
  }
  assert.equal(await repliesFor('eve@example.com'), await repliesFor(EMAIL));
  await waitFor(() => smtp.messages.length > 0);
  assert.deepEqual(
    smtp.messages.flatMap(({ to }) => to),
    [EMAIL],
  );
  assert.equal(await countRows(server, 'users'), 1);
});

test('a mail server that is down changes no reply', async (t) => {
  const { smtp, ask } = await setUp(t, { LOG_LEVEL: 'silent' });
  smtp.down = true;
  assert.equal((await ask()).statusCode, 200);
});

test('only one address becomes the first account, unless sign-up is open', async (t) => {
  for (const [SIGNUP, secondStatus] of [
    ['invite', 410],
    ['open', 303],
  ]) {
    const { start } = await setUp(t, { SIGNUP });
    const [first, second] = [await start(), await start({ email: 'bob@example.com' })];
    assert.equal((await submit(first.url, first.code)).status, 303);
    assert.equal((await submit(second.url, second.code)).status, secondStatus);
  }
});

test('being added to a site admits an address, and being removed first takes that back', async (t) => {
  const { server, start } = await setUp(t);
  const owner = await server.signIn();
  const members = `/sites/${(await server.addSite(owner)).id}/members`;
  await owner.post(members, { email: EMAIL, role: 'viewer' });
  const mistake = await owner.post(members, { email: 'bob@example.com', role: 'viewer' });
  const [ada, bob] = [await start(), await start({ email: mistake.email })];
  await owner.delete(`${members}/${mistake.userId}`);

  assert.equal((await submit(ada.url, ada.code)).status, 303);
  assert.equal((await submit(bob.url, bob.code)).status, 410);
  await server.skip(DAY_MS);
  assert.equal(await countRows(server, 'users'), 2);
});

test("only the app's own return addresses are allowed", async (t) => {
  const expoGo = 'exp://192.0.2.7:8081/--/signed-in';
  const { server, ask } = await setUp(t, { APP_RETURN_URLS: expoGo });
  await server.signIn();
  const web = `${server.url}/app/signed-in`;
  for (const returnTo of [web, expoGo, undefined]) {
    assert.equal((await ask({ returnTo })).statusCode, 200, returnTo);
  }
  const refused = [
    'https://other.example/app/signed-in',
    `${server.url}@other.example/app/signed-in`,
    '//other.example/app/signed-in',
    `${web}?next=x`,
    'solarmonitor://signed-in.other.example',
    'javascript:alert(1)',
    '',
  ];
  for (const returnTo of refused) {
    assert.ok((await ask({ returnTo })).json().error.fields.returnTo, returnTo);
  }
  assert.ok((await ask({ codeChallenge: undefined })).json().error.fields.codeChallenge);
});

test('a forged Host header sends neither the user nor the grant elsewhere', async (t) => {
  const { start } = await setUp(t);
  const { url, code, mail } = await start(
    { returnTo: 'http://other.example/app/signed-in' },
    { host: 'other.example', 'x-forwarded-host': 'other.example' },
  );
  assert.doesNotMatch(mail.text, /other\.example/);
  assert.match((await submit(url, code)).location, /^\/app\/signed-in\?grant=/);
});

test('without SMTP the code goes to the console, and the page says so', async (t) => {
  const server = await startTestServer(t);
  await server.signIn();
  const log = t.mock.method(console, 'log', () => {});
  const { url } = await server.anonymous.post('/auth/start', { email: "o'neil&lt@example.com" });
  const html = await (await fetch(url)).text();
  assert.match(html, /o&#39;neil&amp;lt@example\.com<\/strong> is printed on the server's console/);
  assert.equal((await submit(url, codeIn(log.mock.calls[0].arguments[0]))).status, 303);
});

test('an address cannot carry a second recipient or a header', async (t) => {
  const { server, ask } = await setUp(t);
  const texts = [`${EMAIL},bob@example.com`, `${EMAIL}\r\nBcc: bob@example.com`, ''];
  for (const email of [...texts, [EMAIL], [EMAIL, 'bob@example.com'], { address: EMAIL }]) {
    assert.ok((await ask({ email })).json().error.fields.email);
  }
  assert.equal(await countRows(server, 'signIns'), 0);
});
