import { FIELDS, SCALE } from '../../domain/readings.js';
import { Sensor } from '../alerts/Sensor.js';
import { FIELD_INDEXES, fieldsOfMask, MASK_BITS } from './records.js';

/** One device of a site that this server judges: its row, and its newest live point. */
export class Device {
  /** 0 until the first live point. */
  lastLiveAt = 0;
  latestTs = 0;
  latestMask = 0;
  latestValues = FIELDS.map(() => 0);
  alarmsTs = 0;

  /** Which report last named this device, to catch one that names it twice. */
  namedAt = 0;

  // What each report reads is kept out of `row`, which would cost it a cache miss or two.
  constructor({ stopState, retiredAt, fieldMask, ...row }) {
    this.row = row;
    this.id = row.id;
    this.slot = row.slot;
    this.stopState = stopState;
    this.retiredAt = retiredAt;
    this.fieldMask = fieldMask;
    this.sensors = { socPct: new Sensor(this, 'socPct'), tempC: new Sensor(this, 'tempC') };
  }

  get name() {
    return this.row.name;
  }

  get kind() {
    return this.row.kind;
  }

  get capacityKwh() {
    return this.row.capacityKwh;
  }

  get reports() {
    return fieldsOfMask(this.fieldMask);
  }

  rowToStore() {
    return { ...this.row, retiredAt: this.retiredAt, fieldMask: this.fieldMask };
  }

  /** Keeps the point that starts at `words[at]` as the newest live one. */
  showPoint(words, at, ts, now) {
    const mask = words[at++] & MASK_BITS;
    for (let index = 0; index < FIELDS.length; index++) {
      if (mask & (1 << index)) this.latestValues[index] = words[at++];
    }
    this.latestMask = mask;
    this.latestTs = ts;
    this.lastLiveAt = now;
  }

  /** A value of the newest live point, or null. */
  latestValue(field) {
    const index = FIELD_INDEXES.get(field);
    return this.latestMask & (1 << index) ? this.latestValues[index] / SCALE : null;
  }

  /** Adds the known values of the newest live point to `values`, by field. */
  knownValues(values = {}) {
    for (const field of this.reports) {
      const value = this.latestValue(field);
      if (value !== null) values[field] = value;
    }
    return values;
  }

  rewindTo(ts) {
    this.latestTs = Math.min(this.latestTs, ts);
    this.alarmsTs = Math.min(this.alarmsTs, ts);
    for (const sensor of Object.values(this.sensors)) sensor.rewindTo(ts);
  }

  snapshot() {
    const { lastLiveAt, latestTs, latestMask, latestValues, alarmsTs } = this;
    const reporting = Object.values(this.sensors).filter((sensor) => sensor.previousTs > 0);
    const sensors = Object.fromEntries(reporting.map((one) => [one.metric, one.snapshot()]));
    return { lastLiveAt, latestTs, latestMask, latestValues, alarmsTs, sensors };
  }

  restore({ sensors, ...state }) {
    Object.assign(this, state);
    for (const metric in sensors) Object.assign(this.sensors[metric], sensors[metric]);
  }
}
