export const SITE_TYPE_LABELS = { residential: 'Residential', commercial: 'Commercial' };

const NO_ALERTS = { worst: null, open: 0, unread: 0 };
const byName = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;

/** Critical before warning, and within each, unread before acknowledged. */
const weightOf = (alert) =>
  (alert.severity === 'critical' ? 4 : 2) + (alert.state === 'active' ? 1 : 0);

function alertsBySite(openAlerts) {
  const tallies = new Map();
  for (const alert of openAlerts) {
    const { worst, open, unread } = tallies.get(alert.siteId) ?? NO_ALERTS;
    tallies.set(alert.siteId, {
      worst: worst && weightOf(worst) >= weightOf(alert) ? worst : alert,
      open: open + 1,
      unread: unread + (alert.state === 'active' ? 1 : 0),
    });
  }
  return tallies;
}

function rankOf({ site, worst }) {
  if (worst) return weightOf(worst);
  if (site.status === 'alarm') return 2;
  return site.status === 'offline' ? 1 : 0;
}

/** `{ site, worst, open, unread }` for each site: those in alarm first, then offline, then by name. */
export function siteRows(sites, openAlerts) {
  const tallies = alertsBySite(openAlerts);
  return sites
    .map((site) => ({ site, ...(tallies.get(site.id) ?? NO_ALERTS) }))
    .sort((a, b) => rankOf(b) - rankOf(a) || byName(a.site.name, b.site.name));
}

export const needsAttention = (row) => rankOf(row) >= 2;

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The rows whose name or gateway serial holds every word typed, whatever its case or accents. */
export function matchingRows(rows, typed) {
  const words = plain(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ site }) => {
    const text = plain(`${site.name} ${site.gatewaySerial}`);
    return words.every((word) => text.includes(word));
  });
}
