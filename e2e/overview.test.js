import assert from 'node:assert/strict';
import { HOUR_MS, MINUTE_MS, REPORT_INTERVAL_MS } from '../domain/timing.js';
import { BATTERY, INVERTER, postReports } from '../testing/sockets.js';
import { waitFor } from '../testing/waitFor.js';
import { browserTest, openSignedIn, setOffline, startAppServer } from './support/app.js';
import { assertAccessible } from './support/inspect.js';

const SECOND_PACK = { ...BATTERY, serial: 'B2', capacityKwh: 20 };
const GENERATOR = { serial: 'G1', kind: 'generator', model: 'Test' };

/** A site whose gateway keeps repeating the points last given to `send`. */
async function startSite(t, devices) {
  const server = await startAppServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner, { name: 'Ridge Farm' });
  const post = (reports) => postReports(server, site, reports, devices);
  let timer;
  t.signal.addEventListener('abort', () => clearInterval(timer));
  return {
    post,
    open: (options) =>
      openSignedIn(t, server, owner, { path: `/app/sites/${site.id}`, ...options }),
    send(...points) {
      clearInterval(timer);
      // The last repeat may meet a server that has stopped.
      timer = setInterval(() => post([{ points }]).catch(() => {}), REPORT_INTERVAL_MS).unref();
      return post([{ points }]);
    },
  };
}

const dotPosition = async (page, source) => page.getByTestId(`dot-${source}`).boundingBox();

/** Where a dot is at the start and halfway along, with its animation held there. */
async function journeyOf(page, source) {
  const positions = [];
  for (const share of [0, 0.5]) {
    await page.getByTestId(`dot-${source}`).evaluate((dot, at) => {
      for (const animation of dot.getAnimations()) {
        animation.pause();
        animation.currentTime = at * animation.effect.getTiming().duration;
      }
    }, share);
    positions.push(await dotPosition(page, source));
  }
  return positions;
}

browserTest('the Overview of a hybrid site in alarm: live, then offline', async (t) => {
  const { post, send, open } = await startSite(t, [BATTERY, INVERTER, GENERATOR]);
  const points = (socPct, gridKw = 0) => [
    { serial: 'B1', socPct, batteryKw: 2.6, tempC: 31, voltageV: 51.2, currentA: 50.8 },
    { serial: 'I1', pvKw: 1.2, loadKw: 3.4, gridKw, tempC: 42 },
    { serial: 'G1', genKw: 4.8 },
  ];
  const hourAgo = Date.now() - HOUR_MS;
  await post(
    Array.from({ length: 120 }, (_, step) => ({
      ts: new Date(hourAgo + (step * MINUTE_MS) / 2).toISOString(),
      points: points(7 + step / 10),
    })),
  );
  await send(...points(19));
  const page = await open();
  await page.getByRole('img', { name: /^Power now\. PV: producing 1\.2 kW/ }).waitFor();
  await page.getByText(/^Full in about/).waitFor();

  await send(...points(19, 2));
  const [importStart, importMiddle] = await journeyOf(page, 'grid');
  assert.ok(importMiddle.x > importStart.x, 'Imported power travels away from the grid');
  const [chargeStart, chargeMiddle] = await journeyOf(page, 'battery');
  assert.ok(chargeMiddle.y > chargeStart.y, 'Charging power travels down to the battery');

  await setOffline(page);
  await page.getByRole('img', { name: /^Power as of/ }).waitFor();
  assert.equal(await page.getByTestId(/^dot-/).count(), 0);
});

browserTest('Field cases 4, 15 and 21 on the Overview', async (t) => {
  const { send, open } = await startSite(t, [BATTERY, SECOND_PACK, INVERTER]);
  const sendCharges = (first, second) =>
    send(
      { serial: 'B1', socPct: first, batteryKw: -12.4 },
      { serial: 'B2', socPct: second, batteryKw: 0 },
      { serial: 'I1', pvKw: -0.12, loadKw: 10.3, gridKw: -2 },
    );
  await sendCharges(100, 4);
  const page = await open({ reducedMotion: 'reduce' });
  const card = page.getByTestId('charge-card');
  await card.getByText('36%').waitFor();
  await card.getByText('Lowest pack: Battery 2 at 4%').waitFor();
  assert.equal(await page.getByTestId('arrow-load').count(), 1);
  assert.equal(await page.getByTestId('arrow-pv').count(), 0);
  assert.equal(await page.getByTestId(/^dot-/).count(), 0, 'Motion is reduced');

  await sendCharges(100, null);
  await page.getByText('Battery 2 sent no charge.').waitFor();
  await page.getByRole('button', { name: /Battery 2 charge below 20%/ }).waitFor();
  await assertAccessible(page);

  await sendCharges(null, null);
  await card.getByRole('group', { name: /^Charge unknown/ }).waitFor();
});

browserTest('a new site waits for its gateway, and loads nothing from elsewhere', async (t) => {
  const { send, open } = await startSite(t, [INVERTER]);
  const page = await open();
  await page.getByRole('heading', { name: 'Waiting for the gateway' }).waitFor();
  await send({ serial: 'I1', pvKw: 2 });
  await page.getByRole('img', { name: /PV: producing 2\.0 kW/ }).waitFor();

  const fetched = () =>
    page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  await waitFor(async () => (await fetched()).some((url) => url.includes('MaterialDesignIcons')));
  const { origin } = new URL(page.url());
  assert.deepEqual(
    (await fetched()).filter((url) => !url.startsWith(origin)),
    [],
  );
});

browserTest('the app is usable before the icon font has arrived', async (t) => {
  const { send, open } = await startSite(t, [INVERTER]);
  await send({ serial: 'I1', pvKw: 2 });
  const page = await open();
  await page.route(/MaterialDesignIcons/, () => {});
  await page.reload({ waitUntil: 'domcontentloaded' });
  await page.getByText('Producing').waitFor();
});
