import { SCALE } from '../../domain/readings.js';
import { partialFields, planTotals } from '../../domain/siteTotals.js';
import { TREND_SPAN_MS } from '../../domain/timeToGo.js';
import { REPORT_INTERVAL_MS } from '../../domain/timing.js';
import { columnKey } from './blocks.js';
import { UNKNOWN } from './columns.js';
import { scanReadings } from './scan.js';
import { siteFigures } from './siteFigures.js';

/** The site's SOC up to `until`, as `{ ts, socPct }`. A missing pack would fake a trend. */
export async function readChargeTrend(source, until) {
  const { devices } = source.site;
  const planned = planTotals(devices).find(({ field }) => field === 'socPct');
  const samples = [];
  let nextTs = 0;
  const scan = scanReadings(source, devices, 'socPct', until - TREND_SPAN_MS, until + 1);
  for await (const { block, first, end } of scan) {
    siteFigures(planned, block, first, end).forEach((figure, index) => {
      const ts = block.times[first + index];
      if (ts < nextTs || Number.isNaN(figure)) return;
      const valueOf = (device, field) => {
        const value = block.columns.get(columnKey(device, field))?.[first + index] ?? UNKNOWN;
        return value === UNKNOWN ? null : value;
      };
      if (partialFields([planned], valueOf).length > 0) return;
      samples.push({ ts, socPct: figure / SCALE });
      nextTs = ts + REPORT_INTERVAL_MS / 2;
    });
  }
  return samples;
}
