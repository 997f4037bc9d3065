import { savings, selfConsumptionPct } from '../../domain/energy.js';
import { localDate, periodEdges } from '../../domain/localTime.js';
import { SCALE } from '../../domain/readings.js';
import { HOUR_MS } from '../../domain/timing.js';
import { COVERED_MS, LAYOUT, MEASURES, REPORTED } from './rollups.js';
import { readTotals } from './totals.js';

const rounded = (value, parts) => (value === null ? null : Math.round(value * parts) / parts);

function energyOf(totals, at) {
  const kwh = ({ bit, sum }) =>
    totals[at + REPORTED] & bit ? Math.round(totals[at + sum] / HOUR_MS) / SCALE : null;
  return {
    pvKwh: kwh(LAYOUT.pvKw),
    loadKwh: kwh(LAYOUT.loadKw),
    importKwh: kwh(LAYOUT.importKw),
    exportKwh: kwh(LAYOUT.exportKw),
    genKwh: kwh(LAYOUT.genKw),
  };
}

/** One report for each whole period that overlaps the range, oldest first. */
export async function readReports(source, { period, from, to, now }) {
  const { id: siteId, timezone, tariffPerKwh, currency } = source.site;
  const edges = periodEdges(period, from, to, timezone);
  const totals = await readTotals(source, edges, { wholeDays: true });
  return edges.slice(0, -1).map((start, span) => {
    const energy = energyOf(totals, span * MEASURES);
    const end = edges[span + 1];
    // A period that is still running is not short of data for the part that is yet to come.
    const elapsedMs = Math.max(1, Math.min(now, end) - start);
    const coverage = Math.min(1, totals[span * MEASURES + COVERED_MS] / elapsedMs);
    return {
      siteId,
      period,
      periodStart: localDate(start, timezone),
      ...energy,
      selfConsumptionPct: rounded(selfConsumptionPct(energy), 100),
      savings: rounded(savings(energy, tariffPerKwh), 1000),
      currency,
      coveragePct: rounded(coverage * 100, 100),
      inProgress: start <= now && now < end,
    };
  });
}
