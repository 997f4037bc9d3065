import { MINUTE_MS } from '../../domain/timing.js';
import { newAlertRow } from './alerts.js';

const HOLD_MS = MINUTE_MS;

/**
 * The open alerts of one site, by cause. Changes join the commit that is being gathered.
 * A `moment` is `{ ts, now, live }`: the reading's own time, the server's, and whether it is live.
 */
export class OpenAlerts {
  #site;
  #byCause;
  #held;

  constructor(site, rows) {
    this.#site = site;
    this.#byCause = new Map(rows.map((row) => [row.cause, row]));
    this.#held = new Set(rows.filter((row) => row.notifiedAt === null));
  }

  get size() {
    return this.#byCause.size;
  }

  get(cause) {
    return this.#byCause.get(cause);
  }

  list() {
    return [...this.#byCause.values()];
  }

  /** An alert from backlog is held: it may have cleared long ago, further on in that backlog. */
  raise(fields, { ts, now, live }) {
    const alert = newAlertRow({
      ...fields,
      siteId: this.#site.id,
      raisedAt: ts,
      recordedAt: now,
      notifiedAt: live ? now : null,
    });
    this.#byCause.set(alert.cause, alert);
    if (!live) this.#held.add(alert);
    this.save(alert, 'raised');
    return alert;
  }

  clear(alert, ts, reason = 'recovered') {
    alert.clearedAt = Math.max(ts, alert.raisedAt);
    alert.clearReason = reason;
    this.#byCause.delete(alert.cause);
    this.#held.delete(alert);
    this.save(alert, 'cleared');
  }

  clearIfOpen(cause, ts) {
    const alert = this.#byCause.get(cause);
    if (alert) this.clear(alert, ts);
  }

  save(alert, event) {
    this.#site.commits.addAlert(this.#site, alert, event);
  }

  /** Notifies of held alerts: all of them at a live report, else those that have waited enough. */
  releaseHeld(now, isLiveAgain) {
    if (this.#held.size === 0) return;
    for (const alert of this.#held) {
      if (!isLiveAgain && now - alert.recordedAt < HOLD_MS) continue;
      alert.notifiedAt = now;
      this.#held.delete(alert);
      this.save(alert, 'raised');
    }
  }
}
