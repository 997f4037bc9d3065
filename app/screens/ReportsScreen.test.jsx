import { screen, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { press } from '../testing/interact';
import { renderScreen, settle } from '../testing/renderScreen';
import { ReportsScreen } from './ReportsScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw0KGgo=') }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    return { uri: `${folder}/${name}`, write() {} };
  },
}));

const REPORTS = 'GET /sites/site-1/reports';

async function open(fields) {
  jest.useFakeTimers({ now: new Date('2026-03-31T12:00:00Z') });
  const report = {
    period: 'day',
    pvKwh: 20,
    loadKwh: 18,
    exportKwh: 5,
    selfConsumptionPct: 75,
    savings: 4.5,
    currency: 'EUR',
    coveragePct: 100,
    inProgress: false,
    ...fields,
  };
  const app = await renderScreen(ReportsScreen, {
    params: { siteId: 'site-1' },
    routes: { [REPORTS]: [report] },
  });
  await settle();
  return app;
}

async function share() {
  await press('Share');
  const sheet = screen.getByTestId('share-sheet', { includeHiddenElements: true });
  const heading = within(sheet).getAllByText(/Ridge Farm|report/, { includeHiddenElements: true });
  const words = heading.map(({ props }) => props.children);
  await settle(() => sheet.props.onLayout());
  return words;
}

test('shows totals, self-consumption and savings', async () => {
  await open();
  for (const figure of ['PV 20.0 kWh', 'Self-consumption 75%', 'Estimated savings €4.50']) {
    expect(screen.getByLabelText(figure)).toBeTruthy();
  }
  expect(screen.queryByText(/Readings cover/)).toBeNull();
});

test('says when readings cover only part of the period, and when there is no tariff', async () => {
  await open({ coveragePct: 62.9, savings: null });
  expect(screen.getByText('Readings cover 62% of this day')).toBeTruthy();
  expect(screen.getByText(/need a tariff/)).toBeTruthy();
});

test('steps back by whole periods, and never into the future', async () => {
  const { server } = await open();
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  await press('Month', 'radio');
  await press('Previous month');
  expect(screen.getByText('February 2026')).toBeTruthy();
  const february = { period: 'month', from: '2026-02-01', to: '2026-02-28' };
  expect(server.callsTo(REPORTS).at(-1).params).toEqual(february);
});

test('a period without readings has nothing to share', async () => {
  await open({ coveragePct: 0, pvKwh: 0, loadKwh: 0 });
  expect(screen.getByText('Adding up the first readings')).toBeTruthy();
  await press('Previous day');
  await settle();
  expect(screen.getByText('No readings for this day')).toBeTruthy();
  expect(screen.queryByText('Share')).toBeNull();
});

test('a new site’s first minutes show, though they round to 0% of the period', async () => {
  await open({ coveragePct: 0, pvKwh: 0.06 });
  expect(screen.getByText('Readings cover less than 1% of this day')).toBeTruthy();
});

test('Share opens the share sheet with a PNG that names the site and the period', async () => {
  await open();
  expect(await share()).toEqual(['Ridge Farm', 'Daily report · Tuesday 31 March 2026']);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Ridge-Farm-Daily-report-Tuesday-31-March-2026.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('a failed share says so', async () => {
  await open();
  captureRef.mockRejectedValueOnce(new Error('Out of memory'));
  await share();
  expect(screen.getByText('Out of memory')).toBeTruthy();
});
