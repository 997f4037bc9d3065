import { screen } from '@testing-library/react-native';

import { aSite } from '../../testing/fixtures';
import { NEVER_ANSWERS } from '../../testing/memoryServer';
import { renderScreen, settle } from '../../testing/renderScreen';
import { TodayCard } from './TodayCard';

const REPORTS = 'GET /sites/site-1/reports';
const report = (pvKwh) => [{ pvKwh, loadKwh: null, genKwh: null, coveragePct: 100 }];

// In Adelaide these are 12:00 and 23:59:50 on 13 July.
const NOON = '2026-07-13T02:30:00Z';
const BEFORE_MIDNIGHT = '2026-07-13T14:29:50Z';

function renderAt(now, routes) {
  jest.useFakeTimers({ now: new Date(now) });
  return renderScreen(() => <TodayCard siteId="site-1" />, {
    params: { siteId: 'site-1' },
    routes: {
      'GET /sites': [aSite({ timezone: 'Australia/Adelaide' })],
      [REPORTS]: report(14.2),
      ...routes,
    },
  });
}

/** Lets time pass with the connection alive. */
async function wait({ emit }, seconds) {
  for (let passed = 0; passed < seconds; passed += 5) {
    await settle(null, 4700);
    await emit({ type: 'heartbeat', serverTime: new Date().toISOString() });
  }
}

test('shows what was reported, and a dash for what was not', async () => {
  await renderAt(BEFORE_MIDNIGHT);
  expect(await screen.findByLabelText('PV 14.2 kWh')).toBeTruthy();
  expect(screen.getByLabelText('Load unknown')).toBeTruthy();
  expect(screen.queryByText('Generator')).toBeNull();
});

const NOTHING_YET = [{ pvKwh: 0, loadKwh: 0, genKwh: 0, coveragePct: 0 }];

test('a day with no readings yet shows dashes, not zeros', async () => {
  await renderAt(NOON, { 'GET /sites': [aSite({ latest: null })], [REPORTS]: NOTHING_YET });
  await screen.findByText('No readings yet');
  expect(screen.getByLabelText('PV unknown')).toBeTruthy();
  expect(screen.queryByLabelText(/0\.0 kWh/)).toBeNull();
});

test('the first totals of a live site follow within seconds', async () => {
  const app = await renderAt(NOON, { [REPORTS]: NOTHING_YET });
  await screen.findByText('Adding up…');
  app.server.routes[REPORTS] = report(0.01);
  await wait(app, 10);
  expect(screen.getByLabelText('PV 0.01 kWh')).toBeTruthy();
});

test('at the site’s midnight, yesterday’s totals go, even if no answer comes', async () => {
  const app = await renderAt(BEFORE_MIDNIGHT);
  await screen.findByLabelText('PV 14.2 kWh');
  app.server.routes[REPORTS] = NEVER_ANSWERS;
  await wait(app, 15);
  expect(screen.getByLabelText('PV unknown')).toBeTruthy();
  expect(app.server.callsTo(REPORTS).at(-1).params.from).toBe('2026-07-14');
});

test('totals are fetched again, and dated once the site stops reporting', async () => {
  const app = await renderAt('2026-07-13T14:20:00Z');
  await screen.findByLabelText('PV 14.2 kWh');
  app.server.routes[REPORTS] = report(14.3);
  await wait(app, 35);
  expect(screen.getByLabelText('PV 14.3 kWh')).toBeTruthy();
  expect(screen.getByText('As of 23:50 site time')).toBeTruthy();
});
