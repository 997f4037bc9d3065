import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '../domain/timing.js';
import { createSession } from '../server/accounts/sessions.js';
import { findOrCreateUser } from '../server/accounts/users.js';
import { readConfig } from '../server/config.js';
import { startServer } from '../server/server.js';
import { createSite } from '../server/sites/createSite.js';
import { apiClient } from './apiClient.js';
import { createTestDatabase } from './postgres.js';

const SKIP_STEP_MS = 15_000;

/** The real time, plus whatever a test has skipped. */
function skippableClock() {
  let skippedMs = 0;
  return { now: () => Date.now() + skippedMs, skip: (ms) => (skippedMs += ms) };
}

/** A throwaway data folder and, with TEST_DATABASE_URL set, a throwaway PostgreSQL database. */
export async function createStorage({ sqlite = false } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'solar-monitor-test-'));
  const database = process.env.TEST_DATABASE_URL && !sqlite ? await createTestDatabase() : null;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: database?.url ?? '', HOST: '127.0.0.1', PORT: '0' },
    async remove() {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** Starts the real server in this process, on loopback, until the test `t` ends. */
export async function startTestServer(t, { env = {}, sqlite, ...options } = {}) {
  const storage = await createStorage({ sqlite });
  const settings = { ...storage.env, LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '1000000', ...env };
  const clock = skippableClock();
  const start = () => startServer(readConfig(settings), { clock, ...options });
  let running = await start();
  settings.PORT = new URL(running.url).port;

  const server = {
    url: running.url,
    env: settings,
    clock,
    anonymous: apiClient(running.url),
    get app() {
      return running.app;
    },
    get context() {
      return running.context;
    },

    /** Lets time pass, running the recurring jobs on the way. Over an hour, it is one leap. */
    async skip(ms) {
      const steps = ms > HOUR_MS ? 1 : Math.max(1, Math.ceil(ms / SKIP_STEP_MS));
      for (let step = 0; step < steps; step++) {
        clock.skip(Math.floor((ms + step) / steps));
        await running.context.jobs.runAll();
      }
    },

    /** With `crash`, the server stops without sealing or saving anything, as after a power cut. */
    async stop({ crash = false } = {}) {
      await running?.stop({ drain: !crash });
      running = null;
    },

    async restart({ crash, downMs = 0 } = {}) {
      await server.stop({ crash });
      clock.skip(downMs);
      running = await start();
    },

    /** An API client for this address, with its `user` and `token`. */
    async signIn(email = 'owner@example.com') {
      const user = await findOrCreateUser(running.context.db, email, clock.now());
      const { token } = await createSession(running.context.db, user.id, clock.now());
      return { ...apiClient(server.url, token), user, token };
    },

    /** A site owned by a signed-in client, with its `gatewayKey`. */
    async addSite(owner, fields) {
      const described = { name: 'Test Farm', gatewaySerial: 'GW-1', ...fields };
      const { site, gatewayKey } = await running.context.db
        .transaction()
        .execute((trx) => createSite(trx, owner.user.id, described, clock.now()));
      running.context.bus.publish('memberships-changed', { userId: owner.user.id });
      return { ...site, gatewayKey };
    },

    /** Signs this address in as a member of the site. */
    async addMember(site, role, email = `${role}@example.com`) {
      const member = await server.signIn(email);
      const membership = { userId: member.user.id, siteId: site.id, role, viewOnly: 0 };
      await running.context.db.insertInto('memberships').values(membership).execute();
      return member;
    },
  };
  t.after(async () => {
    await server.stop({ crash: true });
    await storage.remove();
  });
  return server;
}
