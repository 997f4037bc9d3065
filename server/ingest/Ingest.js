import { EventEmitter } from 'node:events';
import { SECOND_MS } from '../../domain/timing.js';
import { databaseUnavailable, HttpError } from '../http/errors.js';
import { CLOSE } from '../http/sockets.js';
import { Engine } from './Engine.js';
import { readSites, restoreSite } from './loadSites.js';
import { Presence } from './Presence.js';
import { SiteLocator } from './SiteLocator.js';

const RECOVERY_RETRY_MS = SECOND_MS;

/** What the rest of the server knows of live sites. It outlives the engines that fail behind it. */
export class Ingest {
  /** Emits 'hello', 'result' and 'running' for the gateways that are connected to this server. */
  gateways = Object.assign(new EventEmitter(), {
    send: (siteId, message) => this.#engine?.sites.get(siteId)?.gateway?.send(message) ?? false,
  });

  #engine = null;
  #locator = null;
  #recovery = Promise.resolve();
  #retryTimer = null;
  #stopping = false;

  constructor(context, { takeSeat, viewers }) {
    this.context = context;
    this.takeSeat = takeSeat;
    this.viewers = viewers;
    this.sightings = new Presence(context.clock);
    context.bus.on('telemetry', (messages) => messages.forEach((one) => this.sightings.hear(one)));
    context.jobs.every(SECOND_MS, 'Checking sites', async () => {
      if (await this.#engine?.seat.hasOrphans()) await this.#engine?.adoptOrphans();
      await this.#engine?.sweep();
    });
  }

  get isReady() {
    return this.#engine !== null;
  }

  async start() {
    const { db } = this.context;
    const seat = await this.takeSeat();
    const engine = new Engine(this.context, {
      seat,
      presence: this.sightings,
      isWanted: (siteId) => seat.hasPeers || this.viewers.isWatched(siteId),
      onFailure: (error) => this.#fail(engine, error),
    });
    const locator = new SiteLocator(engine, seat);
    seat.onRequest = (request) => locator.answer(request);
    seat.onLost = (error) => this.#fail(engine, error);
    try {
      await engine.adoptOrphans();
      for (const stored of await readSites(db, await seat.sitesElsewhere())) {
        this.sightings.remember(restoreSite(stored));
      }
      await engine.commits.syncedAtOnce();
    } catch (error) {
      await engine.halt(CLOSE.unavailable);
      await seat.leave();
      throw error;
    }
    this.sightings.local = engine.sites;
    this.#locator = locator;
    this.#engine = engine;
  }

  #fail(engine, error) {
    const halted = engine.halt(CLOSE.unavailable);
    if (this.#engine !== engine) return;
    this.#engine = null;
    this.context.log.error(
      `The database cannot be written (${error.message}). No report is acknowledged until it can.`,
    );
    this.viewers.closeAll(CLOSE.unavailable);
    this.#recovery = halted.then(() => engine.seat.leave()).then(() => this.#retryLater());
  }

  #retryLater() {
    if (this.#stopping) return;
    this.#retryTimer = setTimeout(() => {
      this.#recovery = this.start().then(
        () => this.context.log.info('The database works again, and reports are accepted.'),
        () => this.#retryLater(),
      );
    }, RECOVERY_RETRY_MS);
  }

  async stop({ drain }) {
    this.#stopping = true;
    clearTimeout(this.#retryTimer);
    await this.#recovery;
    const engine = this.#engine;
    if (!engine) return;
    this.#engine = null;
    try {
      if (drain) await engine.drain();
    } finally {
      await engine.halt(CLOSE.restarting);
      await engine.seat.leave();
    }
  }

  #ready() {
    if (!this.#engine) throw databaseUnavailable();
    return this.#engine;
  }

  /** Whether reports for this site may be taken here and now. */
  holds(site) {
    return this.#engine?.sites.get(site.id) === site;
  }

  /** The site that a gateway key opens, judged by this server from now on. */
  async siteForKey(keyHash) {
    let site = this.#ready().byKeyHash.get(keyHash);
    if (!site) {
      const row = await this.context.db
        .selectFrom('sites')
        .select('id')
        .where('gatewayKeyHash', '=', keyHash)
        .executeTakeFirst();
      site = row && (await this.#locator.bringHere(row.id));
    }
    if (site?.row.gatewayKeyHash === keyHash) return site;
    throw new HttpError(401, 'The gateway key is missing or wrong, or has been replaced');
  }

  async #run(operation, siteId, argument) {
    this.#ready();
    return this.#locator.run(operation, siteId, argument);
  }

  /** Puts a committed change to the site's row, rules or stop states into effect. */
  refresh(siteId) {
    return this.#run('refresh', siteId);
  }

  /** Resolves to false if the device is online. */
  retireDevice(siteId, deviceId) {
    return this.#run('retire', siteId, deviceId);
  }

  /** Deletes the site with all its data, and disconnects its gateway. */
  removeSite(siteId) {
    return this.#run('remove', siteId);
  }

  /** The site's records that sealed history may lack. Ask for them before reading that history. */
  async unsealed(siteId) {
    const { sites, seat } = this.#ready();
    if (sites.has(siteId)) return sites.get(siteId).tail.view();
    if (seat.isShared) await this.#run('seal', siteId);
    return new Int32Array(0);
  }

  presence(siteId) {
    return this.sightings.ofSite(siteId);
  }

  devicePresence(siteId, deviceId) {
    return this.sightings.ofDevice(siteId, deviceId);
  }
}
