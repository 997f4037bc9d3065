import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions } from '../db/postgres.js';
import { Channel } from './Channel.js';
import { Seat } from './Seat.js';

const LOCK_CLASS = 736_001;
const ANSWER_TIMEOUT_MS = 2000;

// The session speaks every second. PostgreSQL ends one that is frozen or cut off for this long.
const LEASE_MS = 10_000;

const LIVE_SERVERS = `
  select objid::bigint from pg_locks
  where locktype = 'advisory' and classid = ${LOCK_CLASS} and granted
    and database = (select oid from pg_database where datname = current_database())`;

/**
 * One of several servers on PostgreSQL. It counts as alive while its session holds an advisory
 * lock. Whoever takes over deletes its row in `servers`, which all its writes need, so a server
 * that was given up for dead can commit nothing more.
 */
export class PostgresSeat extends Seat {
  isShared = true;
  onLost = () => {};
  onRequest = async () => null;

  #answers = new Map();
  #lastRequestId = 0;

  static async take({ db, config, clock, bus }) {
    const client = new pg.Client({
      ...connectionOptions(config.databaseUrl),
      query_timeout: LEASE_MS,
    });
    const seat = new PostgresSeat(db, null);
    client.on('error', (error) => seat.onLost(error));
    await client.connect();
    try {
      await seat.#join(client, bus, clock.now());
    } catch (error) {
      await client.end();
      throw error;
    }
    return seat;
  }

  async #join(client, bus, now) {
    this.client = client;
    this.bus = bus;
    await client.query(`set idle_session_timeout = ${LEASE_MS}`);
    const { rows } = await client.query(
      `insert into servers ("startedAt") values ($1)
       returning no, pg_advisory_lock(${LOCK_CLASS}, no::integer)`,
      [now],
    );
    this.serverNo = rows[0].no;
    this.channel = new Channel(client, {
      onMessage: (message) => this.#receive(message),
      onError: (error) => this.onLost(error),
    });
    await this.channel.listen();
    this.channel.send({ kind: 'joined' });
    bus.forward = (name, payload) => this.channel.send({ kind: 'event', name, payload });
    await this.hasOrphans();
  }

  async #receive({ kind, ...message }) {
    if (kind === 'joined') this.hasPeers = true;
    if (kind === 'event') this.bus.emit(message.name, message.payload);
    if (message.to !== this.serverNo) return;
    if (kind === 'answer') this.#answers.get(message.id)?.(message.answer);
    if (kind === 'request') {
      const answer = await this.onRequest(message.request).catch(() => null);
      this.channel.send({ kind: 'answer', to: message.from, id: message.id, answer });
    }
  }

  /** Gives the other server's answer, or null if it has none in time. */
  ask(to, request) {
    const id = ++this.#lastRequestId;
    this.channel.send({ kind: 'request', from: this.serverNo, to, id, request });
    return new Promise((resolve) => {
      this.#answers.set(id, resolve);
      setTimeout(resolve, ANSWER_TIMEOUT_MS, null).unref();
    }).finally(() => this.#answers.delete(id));
  }

  transaction(work) {
    return super.transaction(async (trx) => {
      const own = trx.selectFrom('servers').select('no').where('no', '=', this.serverNo);
      if (await own.forKeyShare().executeTakeFirst()) return work(trx);
      throw new Error('another server has taken over from this one');
    });
  }

  /** Also renews this server's lease. */
  async hasOrphans() {
    const { rows } = await this.client
      .query(
        `select (select count(*) from servers) as servers,
           exists (select from servers where no not in (${LIVE_SERVERS})) or
           exists (select from checkpoints where "serverNo" is null) as orphans`,
      )
      .catch((error) => {
        this.onLost(error);
        throw error;
      });
    this.hasPeers = rows[0].servers > 1;
    return rows[0].orphans;
  }

  claimOrphans() {
    const { serverNo } = this;
    return this.transaction(async (trx) => {
      const dead = await trx
        .deleteFrom('servers')
        .where('no', 'not in', sql.raw(`(${LIVE_SERVERS})`))
        .where('no', '!=', serverNo)
        .returning('no')
        .execute();
      const ofDead = (eb) => eb.or(dead.map(({ no }) => eb('serverNo', '=', no)));
      await trx.updateTable('journal').set({ serverNo }).where(ofDead).execute();
      const sites = await trx
        .updateTable('checkpoints')
        .set({ serverNo })
        .where((eb) => eb.or([ofDead(eb), eb('serverNo', 'is', null)]))
        .returning('siteId')
        .execute();
      return sites.map(({ siteId }) => siteId);
    });
  }

  async leave() {
    this.bus.forward = null;
    this.onLost = () => {};
    await this.channel.flushed();
    await this.client.end();
  }
}
