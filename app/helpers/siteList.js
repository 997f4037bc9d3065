export const SITE_TYPE_LABELS = { residential: 'Residential', commercial: 'Commercial' };

const NO_ALERTS = { worst: null, open: 0, unread: 0 };

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

// Puts "Farm 9" before "Farm 10". Intl.Collator would too, but making one holds up the first screen.
const sortKey = (name) => plain(name).replace(/\d+/g, (digits) => digits.padStart(20, '0'));
const byKey = (a, b) => (a.key > b.key) - (a.key < b.key);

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
    .map((site) => ({
      key: sortKey(site.name),
      row: { site, ...(tallies.get(site.id) ?? NO_ALERTS) },
    }))
    .sort((a, b) => rankOf(b.row) - rankOf(a.row) || byKey(a, b))
    .map(({ row }) => row);
}

export const needsAttention = (row) => rankOf(row) >= 2;

/** The rows whose name or gateway serial holds every word typed, whatever its case or accents. */
export function matchingRows(rows, typed) {
  const words = plain(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ site }) => {
    const text = plain(`${site.name} ${site.gatewaySerial}`);
    return words.every((word) => text.includes(word));
  });
}
