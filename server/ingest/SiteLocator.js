import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '../http/errors.js';

const RETRY_MS = 100;
const GIVE_UP_MS = 10_000;
const NO_ANSWER = 'The server that holds this site does not answer. Try again shortly.';

// New sites are claimed in groups, one group at a time, so that many of them hold up no commit.
const CLAIMS_AT_ONCE = 100;

/** Finds the one server that judges a site, and brings either the work to it or the site here. */
export class SiteLocator {
  /** Sites that are arriving or leaving, each with the promise of that move. */
  #moves = new Map();
  #gathering = null;
  #lastClaim = Promise.resolve();

  constructor(engine, seat) {
    this.engine = engine;
    this.seat = seat;
  }

  #move(siteId, work) {
    const move = work().finally(() => this.#moves.delete(siteId));
    this.#moves.set(siteId, move);
    return move;
  }

  /** Claims and loads a site that no server has. Gives its owner, or undefined if it is deleted. */
  async #claim(siteId) {
    if (!this.#gathering || this.#gathering.siteIds.length >= CLAIMS_AT_ONCE) {
      const group = { siteIds: [] };
      group.owners = this.#lastClaim.then(() => this.#claimGroup(group));
      this.#lastClaim = group.owners.catch(() => {});
      this.#gathering = group;
    }
    this.#gathering.siteIds.push(siteId);
    return (await this.#gathering.owners).get(siteId);
  }

  async #claimGroup(group) {
    await nextTurn();
    if (this.#gathering === group) this.#gathering = null;
    const { claimed, owners } = await this.seat.claimSites(group.siteIds);
    await this.engine.load(claimed, { orphaned: false }).catch((error) => {
      this.engine.commits.onFailure(error);
      throw error;
    });
    return owners;
  }

  /** Repeats until the site is here, is gone, or `atOwner(serverNo)` has given an outcome. */
  async #locate(siteId, here, atOwner) {
    const deadline = performance.now() + GIVE_UP_MS;
    for (;;) {
      while (this.#moves.has(siteId)) await this.#moves.get(siteId);
      if (this.engine.sites.has(siteId)) return here(this.engine.sites.get(siteId));

      const owner = await this.#move(siteId, () => this.#claim(siteId));
      if (owner === undefined) return undefined;
      if (this.engine.sites.has(siteId)) continue;
      if (performance.now() > deadline) throw new HttpError(503, NO_ANSWER);
      const outcome = owner === this.seat.serverNo ? null : await atOwner(owner);
      if (outcome?.final) return outcome.value;
      if (!outcome) await sleep(RETRY_MS);
    }
  }

  /** Gives the site once this server judges it, or undefined if it is deleted. */
  bringHere(siteId) {
    return this.#locate(
      siteId,
      (site) => site,
      (owner) => this.seat.ask(owner, { operation: 'release', siteId }),
    );
  }

  /** Runs one of the engine's operations wherever the site is judged. */
  run(operation, siteId, argument) {
    const request = { operation, siteId, argument };
    return this.#locate(
      siteId,
      (site) => this.#operate(site, request),
      async (owner) => {
        const answer = await this.seat.ask(owner, request);
        return answer && { final: true, value: answer.value };
      },
    );
  }

  #operate(site, { operation, argument }) {
    const work = () => this.engine.operations[operation](site, argument);
    return operation === 'release' || operation === 'remove' ? this.#move(site.id, work) : work();
  }

  /** Serves another server's request. Gives null if the site is not here. */
  async answer(request) {
    await this.#moves.get(request.siteId);
    const site = this.engine.sites.get(request.siteId);
    return site ? { value: await this.#operate(site, request) } : null;
  }
}
