import { publishAlerts } from '../alerts/alerts.js';
import { Batch } from './Batch.js';
import { captureBatch, writeBatch } from './journal.js';
import { telemetryOf } from './telemetry.js';

export const COMMIT_INTERVAL_MS = 25;

/**
 * Group commit. Changes from all sites gather in one batch, one synced transaction stores it, and
 * only then is anything acknowledged or announced.
 */
export class Commits {
  /** The newest journal row that this server has written. */
  lastSeq = 0;

  #batch = new Batch();
  #timer = null;
  #lastStart = 0;
  #queue = Promise.resolve();
  #failure = null;

  /** `isWanted(siteId)` tells whether anyone listens to a site's readings. */
  constructor(context, { seat, sealer, isWanted, onFailure }) {
    this.context = context;
    this.seat = seat;
    this.sealer = sealer;
    this.isWanted = isWanted;
    this.onFailure = onFailure;
  }

  /** The batch that is gathering. Asking for it sees to it that it will be committed. */
  #open() {
    if (this.#timer === null) {
      const waitMs = Math.max(0, this.#lastStart + COMMIT_INTERVAL_MS - performance.now());
      this.#timer = setTimeout(() => this.syncedAtOnce().catch(() => {}), waitMs);
    }
    return this.#batch;
  }

  get isGathering() {
    return this.#timer !== null;
  }

  /** Journals the record that starts at `at` in the site's tail. */
  addRecord(site, at, now) {
    const batch = this.#open();
    const { journal } = batch;
    journal.reserve(1)[journal.length++] = site.no;
    journal.append(site.tail.words, at, site.tail.length - at);
    batch.records++;
    batch.receivedAt = now;
    if (site.tailRecords === 0) site.sealedSeq = Math.max(site.sealedSeq, this.lastSeq);
    this.sealer.noteRecord(site, now);
  }

  addLiveReport(site) {
    if (site.status === 'offline') this.addState(site);
    if (this.isWanted(site.id)) this.#open().telemetry.push(telemetryOf(site));
  }

  addState(site) {
    this.#open().states.add(site);
  }

  addCommands(site) {
    this.#open().commands.add(site);
  }

  addDevice(device) {
    this.#open().devices.add(device);
  }

  addRunning(site, device, running) {
    this.#open().runningReports.push([site.id, device.id, running]);
  }

  /** With a null `event`, the alert is only stored. */
  addAlert(site, alert, event) {
    const batch = this.#open();
    batch.alerts.add(alert);
    if (event === null) return;
    batch.states.add(site);
    if (alert.notifiedAt === null) batch.quietAlertSites.add(site.id);
    else batch.alertEvents.push({ event, id: alert.id });
  }

  /** Calls `reply` once all that was added so far is synced. It is never called if that fails. */
  whenSynced(reply) {
    this.#open().replies.push(reply);
  }

  /** Resolves once all that was added so far is synced, and `siteToSeal`, if given, is sealed. */
  synced(siteToSeal) {
    const batch = this.#open();
    if (siteToSeal) batch.seals.add(siteToSeal);
    return batch.done;
  }

  /** Commits without waiting for more to gather. */
  syncedAtOnce() {
    return this.exclusive(() => this.#commit());
  }

  /** Runs `work` between two commits. If it fails, memory may differ from disk, and all stops. */
  exclusive(work) {
    const result = this.#queue.then(() => {
      if (this.#failure) throw this.#failure;
      return work();
    });
    this.#queue = result.catch((error) => this.onFailure(error));
    return result;
  }

  /** Refuses all further work, and resolves when the write under way has ended. */
  halt(reason) {
    this.#failure ??= reason;
    this.#batch.reject(reason);
    return this.#queue;
  }

  async #commit() {
    const batch = this.#batch;
    this.#batch = new Batch();
    clearTimeout(this.#timer);
    this.#timer = null;
    this.#lastStart = performance.now();
    try {
      const rows = captureBatch(batch);
      const tails = this.sealer.capture(batch);
      const statuses = this.#statusChanges(batch);
      const { seat } = this;
      this.lastSeq = await seat.transaction((trx) => writeBatch(trx, seat.serverNo, rows));
      await this.#announce(batch, statuses);
      for (const reply of batch.replies) reply();
      if (tails.length > 0) await this.sealer.seal(tails, this.lastSeq);
    } catch (error) {
      batch.reject(error);
      throw error;
    }
    batch.resolve();
    if (this.sealer.hasWork) this.#open();
  }

  #statusChanges(batch) {
    const now = this.context.clock.now();
    const changes = [];
    for (const site of batch.states) {
      const status = site.statusAt(now);
      if (status !== site.status) changes.push({ type: 'status', siteId: site.id, status });
      site.status = status;
    }
    return changes;
  }

  async #announce(batch, statuses) {
    const { bus, ingest } = this.context;
    const sitesWithNewDevices = new Set([...batch.devices].map(({ row }) => row.siteId));
    for (const siteId of sitesWithNewDevices) bus.siteChanged(siteId, 'devices');
    for (const site of batch.commands) bus.siteChanged(site.id, 'site');
    if (batch.telemetry.length > 0) bus.publish('telemetry', batch.telemetry);
    await publishAlerts(this.context, batch.alertEvents);
    for (const siteId of batch.quietAlertSites) bus.siteChanged(siteId, 'alerts');
    for (const message of statuses) bus.tellSite(message.siteId, message);
    for (const report of batch.runningReports) ingest.gateways.emit('running', ...report);
  }
}
