import { siteTotal } from '../../domain/siteTotals.js';
import { columnKey } from './blocks.js';
import { UNKNOWN } from './columns.js';

/**
 * One site figure, in thousandths, for the rows of a block from `first` up to `end`. NaN is
 * unknown. `planned` is the figure's entry in `planTotals`.
 */
export function siteFigures(planned, block, first, end) {
  // Each device stands for its column, which saves a look-up for each value.
  const asColumns = (sources) =>
    sources
      .map(({ device, weight }) => ({
        device: block.columns.get(columnKey(device, planned.field)),
        weight,
      }))
      .filter(({ device }) => device);
  const overColumns = {
    ...planned,
    sources: asColumns(planned.sources),
    standIns: asColumns(planned.standIns),
  };
  const figures = new Float64Array(end - first);
  let row = first;
  const valueOf = (column) => (column[row] === UNKNOWN ? null : column[row]);
  for (; row < end; row++) figures[row - first] = siteTotal(overColumns, valueOf) ?? NaN;
  return figures;
}
