import { memo } from 'react';

import { countText } from '../../helpers/formatNumber';
import { useChartAnnotations } from '../../hooks/useChartAnnotations';
import { useUnits } from '../../hooks/useUnits';
import { sources } from '../../theme';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { EmptyState } from '../States';
import { Text } from '../Text';
import { extentOf } from './geometry';
import { powerIn, severityColor, WATCHED } from './series';
import { TimeChart } from './TimeChart';

const watchedSeries = (key, minKey, maxKey) => {
  const { label, color } = WATCHED[key];
  return [{ key, minKey, maxKey, label, color }];
};

const BATTERY_CHARTS = [
  { title: 'Battery charge', series: watchedSeries('socPct', 'socMinPct', 'socMaxPct') },
  { title: 'Battery temperature', series: watchedSeries('tempC', 'tempMinC', 'tempMaxC') },
];

const POWER_CHARTS = [
  {
    title: 'PV and load',
    series: [
      { key: 'pvKw', label: 'PV', color: sources.pv.color },
      { key: 'loadKw', label: 'Load', color: sources.load.color },
    ],
  },
  {
    title: 'Grid',
    series: [
      { key: 'importKw', label: 'Import', color: sources.grid.color },
      { key: 'exportKw', label: 'Export', color: sources.battery.color },
    ],
  },
  {
    title: 'Generator',
    series: [{ key: 'genKw', label: 'Output', color: sources.generator.color }],
  },
];

const hasReadings = ({ series, points }) => series.some((one) => extentOf(one, points));

function ChartCard({ note, ...chart }) {
  const isDrawn = hasReadings(chart);
  return (
    <Card
      title={chart.title}
      aside={<Text variant="caption">{isDrawn ? note : 'No readings'}</Text>}
    >
      {isDrawn && <TimeChart {...chart} />}
    </Card>
  );
}

function BatteryChart({ siteId, ...chart }) {
  const metric = chart.series[0].key;
  const { rules, alerts } = useChartAnnotations(siteId, metric, chart);
  return (
    <ChartCard
      {...chart}
      note={alerts.length > 0 && countText(alerts.length, 'alert')}
      quantity={WATCHED[metric].quantity}
      thresholds={rules.map(({ value, severity }) => ({ value, color: severityColor(severity) }))}
      marks={alerts.map(({ ts, value, severity }) => ({
        ts,
        value,
        color: severityColor(severity),
      }))}
    />
  );
}

/** All of a site's charts over the same `points`, the battery's first. */
export const SiteCharts = memo(function SiteCharts({ siteId, ...frame }) {
  const power = powerIn(useUnits());
  if (![...BATTERY_CHARTS, ...POWER_CHARTS].some((chart) => hasReadings({ ...chart, ...frame }))) {
    return (
      <EmptyState
        icon="chart-line"
        title="No readings in this range"
        message="Choose other dates, or check that the site’s gateway is connected."
      />
    );
  }
  return (
    <Columns>
      <>
        {BATTERY_CHARTS.map((chart) => (
          <BatteryChart key={chart.title} siteId={siteId} {...chart} {...frame} />
        ))}
      </>
      <>
        {POWER_CHARTS.map((chart) => (
          <ChartCard key={chart.title} note={power.unit} quantity={power} {...chart} {...frame} />
        ))}
      </>
    </Columns>
  );
});
