import { screen } from '@testing-library/react-native';

import { aSite } from '../testing/fixtures';
import { press, type } from '../testing/interact';
import { refusal } from '../testing/memoryServer';
import { renderScreen } from '../testing/renderScreen';
import { MembersScreen } from './MembersScreen';

const LIST = '/sites/site-1/members';
const ME = { userId: 'user-1', email: 'owner@example.com', role: 'owner', viewOnly: false };
const ADA = { userId: 'user-2', email: 'ada@example.com', role: 'viewer', viewOnly: false };

const open = (routes) =>
  renderScreen(MembersScreen, {
    params: { siteId: 'site-1' },
    routes: { [`GET ${LIST}`]: [ME, ADA], ...routes },
  });

beforeEach(() => jest.useFakeTimers());

test("adding a member shows the server's refusal beside the address, then the new list", async () => {
  const { server } = await open({
    [`POST ${LIST}`]: refusal(422, 'No', { email: 'Already here' }),
  });
  await press('Add member');
  await type('E-mail', 'Bob@Example.com');
  await press('Add');
  expect(screen.getByText('Already here')).toBeOnTheScreen();

  server.routes[`POST ${LIST}`] = ({ body }) => {
    server.routes[`GET ${LIST}`] = [ME, ADA, { userId: 'user-3', ...body }];
  };
  await press('Add');
  expect(screen.getByText('bob@example.com')).toBeOnTheScreen();
});

test('closing the dialog asks first, but only once something is typed', async () => {
  await open();
  await press('Add member');
  await press('Cancel');
  await press('Add member');
  await type('E-mail', 'bob@exa');
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('bob@exa');
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByText(/E-mail|Discard/)).toBeNull();
});

test('removing a member asks first, and shows a refusal', async () => {
  const { server } = await open({
    [`DELETE ${LIST}/user-1`]: refusal(422, 'A site needs an owner.'),
  });
  await press(/owner@example.com/);
  await press('Remove from site');
  expect(server.callsTo(`DELETE ${LIST}/user-1`)).toHaveLength(0);
  await press('Remove');
  expect(screen.getByText('A site needs an owner.')).toBeOnTheScreen();
});

test('an operator only reads the list', async () => {
  await open({ 'GET /sites': [aSite({ role: 'operator' })] });
  expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /ada@|Add member/ })).toBeNull();
});
