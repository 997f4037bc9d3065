import { aDevice, aRule } from '../testing/fixtures';
import { watchingText } from './ruleWords';

const pack = (socPct, fields) => aDevice({ latest: { socPct }, ...fields });
const silent = { online: false, lastSeen: '2020-03-04T05:06:00Z' };

test.each([
  [{}, [pack(19)], 'Watching 1 battery, now 19%'],
  [{}, [pack(100), pack(4)], 'Watching 2 batteries, lowest now 4%'],
  [{ comparator: 'above' }, [pack(100), pack(4)], 'Watching 2 batteries, highest now 100%'],
  [{}, [pack(80), pack(4, silent)], 'Watching 2 batteries, now 80%, 1 not reporting'],
  [{}, [pack(null)], 'Watching 1 battery, no reading now'],
  [{}, [pack(64, silent)], 'Watching 1 battery, last 64% at 4 Mar 2020, 05:06'],
  [{ enabled: false }, [pack(19)], 'Off. Would watch 1 battery, now 19%'],
  [{ metric: 'tempC', deviceKind: 'inverter' }, [pack(19)], 'No inverter reports temperature'],
])('says what a rule watches (%#)', (rule, devices, text) => {
  expect(watchingText(aRule(rule), devices, 'UTC')).toBe(text);
});
