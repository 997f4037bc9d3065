export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const REPORT_INTERVAL_MS = 5 * SECOND_MS;

/** A site, device or socket that is quiet for this long no longer counts as online. */
export const STALE_AFTER_MS = 15 * SECOND_MS;

/** A report this close to the server's clock is live. An older one is backlog. */
export const LIVE_WINDOW_MS = 2 * MINUTE_MS;

/** A report dated before this comes from a clock that was never set. */
export const EARLIEST_TS = Date.UTC(2015, 0, 1);

/** How long a gateway or sensor may be quiet before that is itself an alert. */
export const SILENCE_MS = 5 * MINUTE_MS;
