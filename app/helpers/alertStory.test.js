import { MAX_RANGE_DAYS } from '@solar-monitor/domain/chartRange.js';
import { DAY_MS, HOUR_MS } from '@solar-monitor/domain/timing.js';

import { anAlert } from '../testing/fixtures';
import { chartWindowOf, timelineOf } from './alertStory';

const at = (time) => `2027-01-06T${time}:00Z`;
const RAISED = Date.parse(at('06:12'));
const alert = (fields) => anAlert({ raisedAt: at('06:12'), notifiedAt: at('06:12'), ...fields });
const texts = (fields) => timelineOf(alert(fields)).map(({ text }) => text);

test('the timeline is in the order that things happened', () => {
  const story = {
    value: 19.96,
    worstValue: 17,
    worstAt: at('06:40'),
    emailedAt: at('06:14'),
    ackAt: at('06:20'),
    ackByName: 'Robin',
    clearedAt: at('07:00'),
  };
  expect(texts(story)).toEqual([
    'Raised at 19.96%',
    'Members notified',
    'Members e-mailed',
    'Acknowledged by Robin',
    'Lowest value, 17%',
    'Cleared',
  ]);
});

test('a fast gateway clock does not put the notification first', () => {
  expect(texts({ notifiedAt: at('06:11') })).toEqual(['Raised at 19%', 'Members notified']);
});

test('clearing by a rule change does not pass for a recovery', () => {
  const events = timelineOf(alert({ clearedAt: at('07:00'), clearReason: 'rule_changed' }));
  expect(events.at(-1).detail).toMatch(/threshold was changed/);
});

test('the chart leads up to the crossing, and stops an hour after the clearing', () => {
  const { from, to } = chartWindowOf(alert({ clearedAt: at('07:12') }), RAISED + DAY_MS);
  expect(from).toBe(RAISED - 2 * HOUR_MS);
  expect(to).toBe(Date.parse(at('08:13')));
});

test('the chart of an alert that has been open for years stays within what the server gives', () => {
  const { from, to } = chartWindowOf(alert(), RAISED + 1000 * DAY_MS);
  expect(from).toBeLessThan(RAISED);
  expect(to - from).toBeLessThanOrEqual(MAX_RANGE_DAYS * DAY_MS);
});
