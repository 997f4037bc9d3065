import { settledPage, withLiveAlerts } from './alertHistory';

const alert = (id, hour, state = 'active') => ({
  id,
  state,
  raisedAt: `2027-01-06T0${hour}:00:00Z`,
});
const heard = (...alerts) => new Map(alerts.map((each) => [each.id, each]));
const ids = (alerts) => alerts.map(({ id }) => id);

test('a new alert takes its place by time, once', () => {
  const fetched = [alert('b', 5), alert('a', 3)];
  const live = heard(alert('c', 6), alert('b', 5), alert('backlog', 4));
  expect(ids(withLiveAlerts(fetched, live, false))).toEqual(['c', 'b', 'backlog', 'a']);
});

test('an alert older than the loaded pages waits, unless there are no more', () => {
  const live = heard(alert('old', 1));
  expect(ids(withLiveAlerts([alert('a', 3)], live, false))).toEqual(['a']);
  expect(ids(withLiveAlerts([alert('a', 3)], live, true))).toEqual(['a', 'old']);
  expect(ids(withLiveAlerts([], live, true))).toEqual(['old']);
});

test('a cleared alert never reopens, whichever source is behind', () => {
  const [open, cleared] = [alert('a', 3), alert('a', 3, 'cleared')];
  expect(withLiveAlerts([open], heard(cleared), true)).toEqual([cleared]);
  expect(withLiveAlerts([cleared], heard(open), true)).toEqual([cleared]);
});

test('only a whole page of cleared alerts is settled', () => {
  const known = [...'abcd'].map((id) => alert(id, 1, id === 'b' ? 'acknowledged' : 'cleared'));
  expect(ids(settledPage(known, 'b', 2))).toEqual(['c', 'd']);
  for (const before of [null, 'a', 'c', 'unknown'])
    expect(settledPage(known, before, 2)).toBeNull();
});
