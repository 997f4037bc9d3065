import { screen } from '@testing-library/react-native';

import { aSite } from '../testing/fixtures';
import { press, type } from '../testing/interact';
import { renderScreen, settle } from '../testing/renderScreen';
import { SiteSettingsScreen } from './SiteSettingsScreen';

const open = (routes) => renderScreen(SiteSettingsScreen, { params: { siteId: 'site-1' }, routes });

beforeEach(() => jest.useFakeTimers());

test('the tariff takes a decimal comma, and a wrong currency blocks the save', async () => {
  const { server } = await open({ 'PATCH /sites/site-1': ({ body }) => aSite(body) });
  await type('Tariff', '0,32');
  await type('Currency', 'Euro');
  await press('Save');
  expect(screen.getByText(/three-letter code/)).toBeOnTheScreen();
  await type('Currency', 'chf');
  await press('Save');
  expect(server.callsTo('PATCH /sites/site-1').map(({ body }) => body)).toMatchObject([
    { tariffPerKwh: 0.32, currency: 'CHF' },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an owner switches to view-only and stays able to switch back', async () => {
  const { server } = await open();
  server.routes['PATCH /sites/site-1/members/user-1'] = ({ body }) => {
    server.routes['GET /sites'] = [aSite(body)];
  };
  await press('View only', 'switch');
  expect(screen.getByRole('switch', { name: 'View only' })).toBeChecked();
  await press('View only', 'switch');
  expect(screen.getByRole('switch', { name: 'View only' })).not.toBeChecked();
});

test('a new gateway key is shown after a question', async () => {
  await open({ 'POST /sites/site-1/key': { gatewayKey: 'gateway_new' } });
  await press(/Replace gateway key/);
  await press('Replace');
  expect(screen.getAllByText(/gateway_new/)).not.toHaveLength(0);
});

test('deleting the site asks first, then returns to Sites even with unsaved edits', async () => {
  let answer;
  const { server, navigation } = await open({
    'DELETE /sites/site-1': () => new Promise((resolve) => (answer = resolve)),
  });
  await type('Site name', 'Half a thought');
  await press('Delete site');
  expect(server.callsTo('DELETE /sites/site-1')).toHaveLength(0);
  await press('Delete');
  await settle(answer);
  expect(navigation.getCurrentRoute().name).toBe('Sites');
});

test('a viewer reads the details and can only leave', async () => {
  const { server } = await open({ 'GET /sites': [aSite({ role: 'viewer' })] });
  expect(screen.getByText('0.3 EUR per kWh')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Replace|Delete/ })).toBeNull();
  await press('Leave site');
  await press('Leave');
  expect(server.callsTo('DELETE /sites/site-1/members/user-1')).toHaveLength(1);
});
