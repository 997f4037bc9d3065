import { periodEdges } from '../../domain/localTime.js';
import { meanLevel } from './buckets.js';
import { LAYOUT, MEASURES } from './rollups.js';
import { seriesJson } from './seriesJson.js';
import { readTotals } from './totals.js';

const POWERS = ['pvKw', 'loadKw', 'importKw', 'exportKw', 'batteryKw', 'genKw'];
export const CHART_FIELDS = [
  ...POWERS,
  'socPct',
  'socMinPct',
  'socMaxPct',
  'tempC',
  'tempMinC',
  'tempMaxC',
];

const POWER_LAYOUTS = POWERS.map((name) => LAYOUT[name]);
const LEVEL_LAYOUTS = [LAYOUT.socPct, LAYOUT.tempC];

// In a gap the means are NaN and the extremes infinite, and both are written as null.
function chartValues(totals) {
  const values = new Float64Array((totals.length / MEASURES) * CHART_FIELDS.length);
  for (let at = 0, next = 0; at < totals.length; at += MEASURES) {
    for (const { heldMs, sum } of POWER_LAYOUTS) {
      values[next++] = totals[at + sum] / totals[at + heldMs];
    }
    for (const { heldMs, sum, min, max } of LEVEL_LAYOUTS) {
      const lowest = totals[at + min];
      const highest = totals[at + max];
      values[next++] = meanLevel(totals[at + heldMs], totals[at + sum], lowest, highest);
      values[next++] = lowest;
      values[next++] = highest;
    }
  }
  return values;
}

/** The JSON of a chart, with one point for each whole bucket that overlaps the range. */
export async function readChart(source, { from, to, granularity }) {
  const edges = periodEdges(granularity, from, to, source.site.timezone);
  const totals = await readTotals(source, edges, { wholeDays: granularity === 'day' });
  return seriesJson({ granularity }, edges.slice(0, -1), CHART_FIELDS, chartValues(totals));
}
