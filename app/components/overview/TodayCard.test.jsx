import { screen } from '@testing-library/react-native';

import { aSite } from '../../testing/fixtures';
import { NEVER_ANSWERS } from '../../testing/memoryServer';
import { renderScreen, settle } from '../../testing/renderScreen';
import { TodayCard } from './TodayCard';

const REPORTS = 'GET /sites/site-1/reports';
const report = (pvKwh) => [{ pvKwh, loadKwh: null, genKwh: null, coveragePct: 100 }];

/** By default, Adelaide's clocks show 23:59:50 on 13 July. */
function renderBeforeMidnight(now = '2026-07-13T14:29:50Z') {
  jest.useFakeTimers({ now: new Date(now) });
  const routes = {
    'GET /sites': [aSite({ timezone: 'Australia/Adelaide' })],
    [REPORTS]: report(14.2),
  };
  return renderScreen(() => <TodayCard siteId="site-1" />, {
    params: { siteId: 'site-1' },
    routes,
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
  await renderBeforeMidnight();
  expect(await screen.findByLabelText('PV 14.2 kWh')).toBeTruthy();
  expect(screen.getByLabelText('Load unknown')).toBeTruthy();
  expect(screen.queryByText('Generator')).toBeNull();
});

test('a day with no readings yet shows dashes, not zeros', async () => {
  await renderScreen(() => <TodayCard siteId="site-1" />, {
    params: { siteId: 'site-1' },
    routes: { [REPORTS]: [{ pvKwh: 0, loadKwh: 0, genKwh: 0, coveragePct: 0 }] },
  });
  await screen.findByText('No readings yet');
  expect(screen.getByLabelText('PV unknown')).toBeTruthy();
  expect(screen.queryByLabelText(/0\.0 kWh/)).toBeNull();
});

test('at the site’s midnight, yesterday’s totals go, even if no answer comes', async () => {
  const app = await renderBeforeMidnight();
  await screen.findByLabelText('PV 14.2 kWh');
  app.server.routes[REPORTS] = NEVER_ANSWERS;
  await wait(app, 15);
  expect(screen.getByLabelText('PV unknown')).toBeTruthy();
  expect(app.server.callsTo(REPORTS).at(-1).params.from).toBe('2026-07-14');
});

test('totals are fetched again, and dated once the site stops reporting', async () => {
  const app = await renderBeforeMidnight('2026-07-13T14:20:00Z');
  await screen.findByLabelText('PV 14.2 kWh');
  app.server.routes[REPORTS] = report(14.3);
  await wait(app, 35);
  expect(screen.getByLabelText('PV 14.3 kWh')).toBeTruthy();
  expect(screen.getByText('As of 23:50')).toBeTruthy();
});
