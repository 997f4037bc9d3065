import { metricNoun } from '@solar-monitor/domain/alertText.js';
import { StyleSheet, View } from 'react-native';

import { countText } from '../../helpers/formatNumber';
import { useOffline } from '../../hooks/useOffline';
import { PREVIEW_DAYS, useRulePreview } from '../../hooks/useRulePreview';
import { colors, space } from '../../theme';
import { Button } from '../Button';
import { CurveFrame } from '../charts/CurveFrame';
import { readingSeries, severityColor, WATCHED } from '../charts/series';
import { TimeChart } from '../charts/TimeChart';
import { Text } from '../Text';

const HEIGHT = 120;
const LAST_WEEK = `in the last ${PREVIEW_DAYS} days`;

function Verdict({ outcome, isCurrent }) {
  const offline = useOffline();
  if (offline && !isCurrent) return <Text variant="caption">The preview needs a connection.</Text>;
  if (outcome.error && !outcome.isFetching) {
    return (
      <View style={styles.failure}>
        <Text variant="caption" style={styles.reason}>
          {`No preview. ${outcome.error.message}`}
        </Text>
        <Button compact variant="quiet" label="Retry" onPress={outcome.refetch} />
      </View>
    );
  }
  if (!outcome.data) return <Text variant="caption">Trying it on past readings…</Text>;
  const { count } = outcome.data;
  const stressed = (words) => (
    <Text variant="label" color={isCurrent ? colors.accent : colors.dim}>
      {words}
    </Text>
  );
  return (
    <Text variant="caption" color={colors.text} aria-live="polite">
      {count === 0 ? (
        <>Would {stressed('not')} have alerted</>
      ) : (
        <>Would have alerted {stressed(count === 1 ? 'once' : countText(count, 'time'))}</>
      )}
      {` ${LAST_WEEK}`}
    </Text>
  );
}

/** How often a rule would have alerted in the last week, marked on the site's own curve. */
export function RulePreview({ site, rule }) {
  const { curve, outcome, isCurrent } = useRulePreview(site.id, rule);
  const { metric, value } = rule;
  const color = severityColor(rule.severity);
  const marks = (outcome.data?.episodes ?? []).map(({ raisedAt }) => ({
    ts: Date.parse(raisedAt),
    value,
    color,
  }));
  return (
    <CurveFrame
      curve={curve}
      height={HEIGHT}
      emptyText={`No ${metricNoun(metric)} readings ${LAST_WEEK} to try this on.`}
    >
      {({ from, to, points }) => (
        <View style={styles.preview}>
          <Verdict outcome={outcome} isCurrent={isCurrent} />
          <TimeChart
            title={`The last ${PREVIEW_DAYS} days`}
            timezone={site.timezone}
            series={readingSeries(metric)}
            quantity={WATCHED[metric].quantity}
            thresholds={[{ value, color }]}
            height={HEIGHT}
            {...{ from, to, points, marks }}
          />
        </View>
      )}
    </CurveFrame>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2 },
  failure: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1 },
});
