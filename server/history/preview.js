import { alertStep, QUIET, watchedDevices } from '../../domain/alertStep.js';
import { SCALE } from '../../domain/readings.js';
import { isoTime } from '../http/isoTime.js';
import { columnKey } from './blocks.js';
import { UNKNOWN } from './columns.js';
import { scanReadings } from './scan.js';

const MAX_EPISODES = 500;
const NO_VALUES = [Infinity, -Infinity];

/** The devices that live alerts would judge by this rule. */
export function devicesWatchedBy(rule, site) {
  const inService = site.devices.filter((device) => !device.retiredAt);
  return watchedDevices(rule, inService);
}

/** Follows one rule on one device, as live alerts do. */
class Watch {
  state = QUIET;
  count = 0;
  episodes = [];

  constructor(rule, device) {
    this.rule = rule;
    this.device = device;
  }

  #moveTo(next, ts) {
    if (next.open && !this.state.open) {
      this.episodes.push({ deviceId: this.device.id, raisedAt: ts, clearedAt: null });
      this.count++;
    } else if (this.state.open && !next.open) {
      this.episodes.at(-1).clearedAt = ts;
    }
    this.state = next;
  }

  judge({ block, first, end }) {
    const values = block.columns.get(columnKey(this.device, this.rule.metric));
    if (!values) return;
    // Unless a delay is running, a value between two that changed nothing changes nothing either.
    let [lowest, highest] = NO_VALUES;
    for (let row = first; row < end; row++) {
      const value = values[row];
      if (value === UNKNOWN || (value >= lowest && value <= highest)) continue;
      const next = alertStep(this.rule, this.state, block.times[row], value / SCALE);
      if (next === this.state && next.since === null) {
        lowest = Math.min(lowest, value);
        highest = Math.max(highest, value);
      } else {
        [lowest, highest] = NO_VALUES;
        this.#moveTo(next, block.times[row]);
      }
    }
    this.episodes.splice(0, this.episodes.length - MAX_EPISODES);
  }
}

/** The alerts that a rule would have raised. `episodes` holds the newest, oldest first. */
export async function previewRule(source, rule, from, to) {
  const devices = devicesWatchedBy(rule, source.site);
  const watches = devices.map((device) => new Watch(rule, device));
  for await (const rows of scanReadings(source, devices, rule.metric, from, to)) {
    for (const watch of watches) watch.judge(rows);
  }
  const episodes = watches
    .flatMap((watch) => watch.episodes)
    .sort((a, b) => a.raisedAt - b.raisedAt)
    .slice(-MAX_EPISODES)
    .map(({ deviceId, raisedAt, clearedAt }) => ({
      deviceId,
      raisedAt: isoTime(raisedAt),
      clearedAt: isoTime(clearedAt),
    }));
  return { count: watches.reduce((sum, watch) => sum + watch.count, 0), episodes };
}
