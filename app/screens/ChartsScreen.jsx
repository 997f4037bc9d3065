import { granularityFor } from '@solar-monitor/domain/chartRange.js';
import { useState } from 'react';

import { CustomRange } from '../components/charts/CustomRange';
import { SiteCharts } from '../components/charts/SiteCharts';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { Loaded } from '../components/States';
import { Text } from '../components/Text';
import { lastDays } from '../helpers/chartDates';
import { whenText } from '../helpers/formatTime';
import { datesTitle, datesToSpan, spanParams } from '../helpers/siteCalendar';
import { localTimeLabel } from '../helpers/zoneText';
import { useHistory } from '../hooks/useHistory';
import { useSite } from '../hooks/useSite';
import { useSiteToday } from '../hooks/useSiteToday';

const CUSTOM = 'custom';

const PRESETS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: CUSTOM, label: 'Custom' },
];

const MEANS = { '5min': '5-minute means', hour: 'hourly means', day: 'daily means' };

export function ChartsScreen({ route }) {
  const site = useSite(route.params.siteId);
  const { id: siteId, timezone } = site;
  const today = useSiteToday(site);
  const [preset, setPreset] = useState(1);
  const [customDates, setCustomDates] = useState(null);

  const dates = preset === CUSTOM ? customDates : lastDays(preset, today);
  const span = datesToSpan(dates, timezone);
  const granularity = granularityFor(span.from, span.to, timezone);
  const params = { ...spanParams(span), granularity };
  const telemetry = useHistory(`/sites/${siteId}/telemetry`, params, span.to);

  function choose(next) {
    // A custom range starts out as the one on show.
    setCustomDates(dates);
    setPreset(next);
  }

  const facts = [
    datesTitle(dates),
    MEANS[granularity],
    localTimeLabel(timezone),
    telemetry.outdated && `as of ${whenText(telemetry.fetchedAt, timezone, telemetry.now)}`,
  ];

  return (
    <Screen wide onRefresh={telemetry.refetch}>
      <Segmented label="Date range" options={PRESETS} value={preset} onChange={choose} />
      {preset === CUSTOM && <CustomRange dates={dates} today={today} onChange={setCustomDates} />}
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      <Loaded resource={telemetry}>
        {({ points }) => <SiteCharts {...{ siteId, timezone, points }} {...span} />}
      </Loaded>
    </Screen>
  );
}
