import { planTotals } from '../../domain/siteTotals.js';
import { REPORT_INTERVAL_MS, STALE_AFTER_MS } from '../../domain/timing.js';
import { OpenAlerts } from '../alerts/OpenAlerts.js';
import { newFloodWindow } from '../http/floodLimit.js';
import { Device } from './Device.js';
import { WordBuffer } from './records.js';

const MAX_RECENT_TIMES = 256;

export const isOnline = (lastLiveAt, now) => now - lastLiveAt <= STALE_AFTER_MS;

/** Everything that this server holds in memory about a site that it judges. */
export class Site {
  rules = [];
  devices = [];
  bySerial = new Map();
  watchedSensors = [];
  openStopAlerts = 0;
  status = 'offline';

  /** The newest ts of any report, and of a live one. */
  newestTs = 0;
  latestTs = 0;
  /** The ts of live reports that were not yet old when the last one came. */
  recentTimes = [];
  /** 0 until the first live report. */
  lastLiveAt = 0;
  watchedSince = 0;
  lateRun = null;
  reportsSeen = 0;

  /** Records that are in the journal but not yet in sealed blocks. */
  tail = new WordBuffer();
  tailRecords = 0;
  /** All of this site's records in journal rows up to this one are sealed. */
  sealedSeq = 0;
  sealDueAt = Infinity;

  gateway = null;
  floodWindow = newFloodWindow();
  #totalsPlan = null;

  /** `commits` takes the site's changes to the database. */
  constructor(row, deviceRows, alertRows, commits) {
    this.id = row.id;
    this.no = row.no;
    this.row = row;
    this.commits = commits;
    this.alerts = new OpenAlerts(this, alertRows);
    for (const deviceRow of deviceRows) this.addDevice(deviceRow);
  }

  addDevice(row) {
    const device = new Device(row);
    this.devices[device.slot] = device;
    this.bySerial.set(row.serial, device);
    return device;
  }

  get totalsPlan() {
    return (this.#totalsPlan ??= planTotals(this.devices));
  }

  saveDevice(device) {
    this.#totalsPlan = null;
    this.commits.addDevice(device);
  }

  /** Call after any change that replaying the journal would not bring back. */
  saveState() {
    this.commits.addState(this);
  }

  statusAt(now) {
    if (!isOnline(this.lastLiveAt, now)) return 'offline';
    return this.alerts.size + this.openStopAlerts > 0 ? 'alarm' : 'online';
  }

  /** Notes the time of a report that was taken. */
  advanceTo(ts, now, live) {
    if (live) {
      const times = this.recentTimes;
      times.push(ts);
      while (times[0] < now - REPORT_INTERVAL_MS || times.length > MAX_RECENT_TIMES) times.shift();
    }
    if (ts <= this.newestTs) return;
    this.newestTs = ts;
    if (!live) return;
    this.latestTs = ts;
    this.lastLiveAt = now;
  }

  /** Forgets that anything is dated after `ts`, so that readings from then on are judged. */
  rewindTo(ts) {
    this.newestTs = ts;
    for (const device of this.devices) device.rewindTo(ts);
    this.saveState();
  }

  snapshot() {
    const { newestTs, latestTs, recentTimes, lastLiveAt, watchedSince, lateRun } = this;
    const devices = this.devices.map((device) => device.snapshot());
    const state = { newestTs, latestTs, recentTimes, lastLiveAt, watchedSince, lateRun, devices };
    return JSON.stringify(state);
  }

  restore(snapshot) {
    const { devices, ...state } = JSON.parse(snapshot);
    Object.assign(this, state);
    devices.forEach((device, slot) => this.devices[slot].restore(device));
  }
}
