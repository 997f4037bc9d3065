import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../components/Columns';
import { IconButton } from '../components/IconButton';
import { EnergyCard, SavingsCard } from '../components/reports/ReportCards';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { ShareButton } from '../components/ShareButton';
import { EmptyState, Loaded } from '../components/States';
import { Text } from '../components/Text';
import { EARLIEST_DATE } from '../helpers/chartDates';
import { whenText } from '../helpers/formatTime';
import { periodDates, periodTitle, shiftDate } from '../helpers/siteCalendar';
import { useReport } from '../hooks/useReport';
import { useSite } from '../hooks/useSite';
import { useSiteToday } from '../hooks/useSiteToday';

const PERIODS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

const TITLES = { day: 'Daily report', month: 'Monthly report', year: 'Yearly report' };

function NoReport({ period, isImminent }) {
  return isImminent ? (
    <EmptyState
      icon="timer-sand"
      title="Adding up the first readings"
      message="The totals appear here in a moment."
    />
  ) : (
    <EmptyState
      icon="file-chart-outline"
      title={`No readings for this ${period}`}
      message={`Choose another ${period}, or check that the site’s gateway is connected.`}
    />
  );
}

export function ReportsScreen({ route }) {
  const site = useSite(route.params.siteId);
  const today = useSiteToday(site);
  const [period, setPeriod] = useState('day');
  // Null follows the present, also across midnight.
  const [pastDate, setPastDate] = useState(null);

  const date = pastDate ?? today;
  const { from, to } = periodDates(period, date);
  const title = periodTitle(period, date);
  const resource = useReport(site, period, date);

  function step(count) {
    const next = shiftDate(date, count, period);
    setPastDate(next < today ? next : null);
  }

  function show(report) {
    if (!report) return <NoReport period={period} isImminent={resource.isImminent} />;
    const asOf = report.inProgress && whenText(resource.fetchedAt, site.timezone, resource.now);
    const energy = <EnergyCard report={report} asOf={asOf} />;
    const savings = <SavingsCard report={report} />;
    return (
      <Columns>
        {energy}
        <>
          {savings}
          <ShareButton siteId={site.id} title={TITLES[period]} period={title}>
            {energy}
            {savings}
          </ShareButton>
        </>
      </Columns>
    );
  }

  return (
    <Screen wide onRefresh={resource.refetch}>
      <Columns>
        <Segmented label="Report period" options={PERIODS} value={period} onChange={setPeriod} />
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label={`Previous ${period}`}
            disabled={from <= EARLIEST_DATE}
            onPress={() => step(-1)}
          />
          <Text variant="strong" aria-live="polite" style={styles.period}>
            {title}
          </Text>
          <IconButton
            icon="chevron-right"
            label={`Next ${period}`}
            disabled={to >= today}
            onPress={() => step(1)}
          />
        </View>
      </Columns>
      <Loaded resource={resource}>{show}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1, textAlign: 'center' },
});
