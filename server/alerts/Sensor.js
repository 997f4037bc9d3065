import { isDoubtful } from '../../domain/readings.js';
import { MINUTE_MS } from '../../domain/timing.js';

const LATE_RUN_GAP_MS = 15 * MINUTE_MS;

/**
 * What judging remembers of one device's SOC or temperature. A missing reading is NaN, not null:
 * V8 updates a field that only ever holds numbers in place, and otherwise allocates at each write.
 */
export class Sensor {
  /** The newest in-range reading, believed or not. */
  previous = NaN;
  previousTs = 0;

  /** The newest believed reading. */
  value = NaN;
  valueTs = 0;
  awaitsJudging = false;

  /** When live reports first came without this reading, by the server's clock. */
  unknownSince = null;

  /** One for each rule that watches this sensor: `{ rule, cause, state, alert }`. */
  checks = [];

  #late = null;

  constructor(device, metric) {
    this.device = device;
    this.metric = metric;
    this.silentCause = `silent:${device.id}:${metric}`;
  }

  /** Takes a reading newer than all before it, and tells whether to believe it. */
  observe(ts, value) {
    const doubted = isDoubtful(this.metric, value, this.previous);
    if (doubted) {
      this.previous = value;
      this.previousTs = ts;
    } else {
      this.believe(ts, value);
      this.awaitsJudging = true;
    }
    return !doubted;
  }

  believe(ts, value) {
    this.previous = this.value = value;
    this.previousTs = this.valueTs = ts;
  }

  /** An older reading is history only, and is weighed against the late one just before it. */
  observeLate(ts, value) {
    const late = this.#late;
    const follows = late !== null && ts > late.ts && ts - late.ts <= LATE_RUN_GAP_MS;
    this.#late = { ts, value };
    return !isDoubtful(this.metric, value, follows ? late.value : null);
  }

  rewindTo(ts) {
    this.previousTs = Math.min(this.previousTs, ts);
    this.valueTs = Math.min(this.valueTs, ts);
    for (const check of this.checks) {
      if (check.state.since > ts) check.state = { open: false, since: ts };
    }
  }

  snapshot() {
    const { previous, previousTs, value, valueTs, unknownSince } = this;
    const waiting = this.checks
      .filter(({ state }) => state.since !== null)
      .map(({ rule, state }) => ({ rule, state }));
    return { previous, previousTs, value, valueTs, unknownSince, checks: waiting };
  }
}
