import { SECOND_MS } from '../../domain/timing.js';
import { applyRules, assignChecks } from '../alerts/ruleChecks.js';
import { checkGatewayOffline, restartWatch } from '../alerts/watchdog.js';
import { databaseUnavailable } from '../http/errors.js';
import { CLOSE } from '../http/sockets.js';
import { Commits } from './Commits.js';
import { retireDevice } from './equipment.js';
import { trimJournal } from './journal.js';
import { readSites, restoreSite } from './loadSites.js';
import { replayJournal } from './replay.js';
import { Sealer } from './Sealer.js';

// Sweeps this far apart mean that the machine slept, or that its clock leapt.
const STALL_MS = 30 * SECOND_MS;
const TRIM_INTERVAL_MS = 5 * SECOND_MS;

/**
 * The sites that this server judges, for as long as its writes succeed. After any failed write it
 * is thrown away and a new one is rebuilt from the database, exactly as after a crash.
 */
export class Engine {
  sites = new Map();
  byKeyHash = new Map();

  #leaving = new Set();
  #lastSweep;
  #lastTrim = { at: 0, seq: 0 };

  constructor(context, { seat, presence, isWanted, onFailure }) {
    this.context = context;
    this.seat = seat;
    this.presence = presence;
    this.sealer = new Sealer(context, seat);
    this.commits = new Commits(context, { seat, sealer: this.sealer, isWanted, onFailure });
    this.#lastSweep = context.clock.now();
  }

  /** Loads sites that this server now owns. With `orphaned`, their last server stopped abruptly. */
  async load(siteIds, { orphaned }) {
    const { db, clock } = this.context;
    const restored = (await readSites(db, siteIds)).map((stored) => ({
      site: restoreSite(stored, this.commits),
      stateSeq: stored.checkpoint.stateSeq,
    }));
    if (orphaned && restored.length > 0) {
      await replayJournal(db, this.seat.serverNo, restored, this.sealer);
    }
    const now = clock.now();
    for (const { site } of restored) {
      assignChecks(site, now);
      if (orphaned) restartWatch(site, now);
      site.status = site.statusAt(now);
      this.sites.set(site.id, site);
      this.byKeyHash.set(site.row.gatewayKeyHash, site);
    }
  }

  /** Takes over the sites, and the journals, of servers that have stopped. */
  adoptOrphans() {
    return this.commits.exclusive(async () => {
      await this.load(await this.seat.claimOrphans(), { orphaned: true });
    });
  }

  /** Does what is due by the clock: offline checks, held alerts, sealing and trimming. */
  async sweep() {
    const now = this.context.clock.now();
    const stalled = now - this.#lastSweep > STALL_MS;
    this.#lastSweep = now;
    for (const site of this.sites.values()) {
      if (stalled) restartWatch(site, now);
      checkGatewayOffline(site, now);
      site.alerts.releaseHeld(now, false);
      if (site.statusAt(now) !== site.status) site.saveState();
      this.sealer.queueIfDue(site, now);
    }
    if (this.sealer.hasWork || this.commits.isGathering) await this.commits.synced();
    if (now - this.#lastTrim.at >= TRIM_INTERVAL_MS) await this.#trim(now);
  }

  #trim(now) {
    return this.commits.exclusive(async () => {
      let seq = this.commits.lastSeq;
      for (const site of [...this.sites.values(), ...this.#leaving]) {
        if (site.tailRecords > 0) seq = Math.min(seq, site.sealedSeq);
      }
      if (seq !== this.#lastTrim.seq) {
        await this.seat.transaction((trx) => trimJournal(trx, this.seat.serverNo, seq));
      }
      this.#lastTrim = { at: now, seq };
    });
  }

  /** Takes a site out of service here, lets its last changes commit, and then runs `finish`. */
  async #dismiss(site, close, { seal }, finish) {
    this.sites.delete(site.id);
    this.byKeyHash.delete(site.row.gatewayKeyHash);
    this.sealer.forget(site);
    this.#leaving.add(site);
    site.gateway?.close(close);
    await this.commits.synced(seal ? site : null);
    await this.commits.exclusive(async () => {
      this.sealer.forget(site);
      await finish();
      this.#leaving.delete(site);
    });
  }

  /** What any server may ask of the one that judges a site. */
  operations = {
    refresh: async (site) => {
      await this.commits.exclusive(async () => {
        if (this.sites.get(site.id) !== site) return;
        const [stored] = await readSites(this.context.db, [site.id]);
        this.#applySettings(site, stored);
      });
      await this.commits.synced();
    },

    seal: async (site) => {
      if (site.tailRecords > 0) await this.commits.synced(site);
    },

    retire: async (site, deviceId) => {
      const retired = retireDevice(site, deviceId, this.context.clock.now());
      await this.commits.synced();
      return retired;
    },

    release: (site) => {
      this.presence.remember(site);
      return this.#dismiss(site, CLOSE.replaced, { seal: true }, async () => {
        // Readings that could not be sealed are in this server's journal, so the site stays.
        if (site.tailRecords > 0) await this.load([site.id], { orphaned: true });
        else await this.seat.releaseSite(site.id);
      });
    },

    remove: (site) =>
      this.#dismiss(site, CLOSE.siteDeleted, { seal: false }, () =>
        this.seat.transaction((trx) => trx.deleteFrom('sites').where('id', '=', site.id).execute()),
      ),
  };

  #applySettings(site, { row, rules, devices, openStopAlerts }) {
    if (row.gatewayKeyHash !== site.row.gatewayKeyHash) {
      this.byKeyHash.delete(site.row.gatewayKeyHash);
      this.byKeyHash.set(row.gatewayKeyHash, site);
      site.gateway?.close(CLOSE.keyReplaced);
    }
    site.row = { ...row, commands: site.row.commands };
    site.openStopAlerts = openStopAlerts;
    for (const { slot, stopState } of devices) site.devices[slot].stopState = stopState;
    applyRules(site, rules, this.context.clock.now());
    site.saveState();
  }

  /** Commits what has been taken. A server with no peer to take over also seals every tail. */
  async drain() {
    await this.commits.synced();
    if (this.seat.hasPeers) return;
    this.sealer.queueForShutdown(this.sites.values());
    while (this.sealer.hasWork) await this.commits.syncedAtOnce();
    await this.commits.synced();
    await this.#trim(this.context.clock.now());
  }

  halt(close) {
    for (const site of this.sites.values()) site.gateway?.close(close);
    return this.commits.halt(databaseUnavailable());
  }
}
