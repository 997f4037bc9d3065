import { periodEdges } from '../../domain/localTime.js';
import { isoTime } from '../http/isoTime.js';
import { fromThousandths, levelOf } from './buckets.js';
import { LAYOUT, MEASURES } from './rollups.js';
import { readTotals } from './totals.js';

function chartPoint(ts, totals, at) {
  const power = ({ heldMs, sum }) =>
    totals[at + heldMs] > 0 ? fromThousandths(totals[at + sum] / totals[at + heldMs]) : null;
  const level = ({ heldMs, sum, min, max }) =>
    levelOf(totals[at + heldMs], totals[at + sum], totals[at + min], totals[at + max]);
  const soc = level(LAYOUT.socPct);
  const temperature = level(LAYOUT.tempC);
  return {
    ts: isoTime(ts),
    pvKw: power(LAYOUT.pvKw),
    loadKw: power(LAYOUT.loadKw),
    importKw: power(LAYOUT.importKw),
    exportKw: power(LAYOUT.exportKw),
    batteryKw: power(LAYOUT.batteryKw),
    genKw: power(LAYOUT.genKw),
    socPct: soc.mean,
    socMinPct: soc.min,
    socMaxPct: soc.max,
    tempC: temperature.mean,
    tempMinC: temperature.min,
    tempMaxC: temperature.max,
  };
}

/** One point for each whole bucket that overlaps the range. */
export async function readChart(source, { from, to, granularity }) {
  const edges = periodEdges(granularity, from, to, source.site.timezone);
  const totals = await readTotals(source, edges, { wholeDays: granularity === 'day' });
  const points = edges.slice(0, -1).map((ts, span) => chartPoint(ts, totals, span * MEASURES));
  return { granularity, points };
}
