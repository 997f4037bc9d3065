import { mayActAs } from '@solar-monitor/domain/roles.js';
import { MINUTE_MS } from '@solar-monitor/domain/timing.js';

import { AcknowledgeAlert, CauseLink } from '../components/alerts/AlertActions';
import { AlertSummary } from '../components/alerts/AlertSummary';
import { AlertTimeline } from '../components/alerts/AlertTimeline';
import { Card } from '../components/Card';
import { Columns } from '../components/Columns';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Screen } from '../components/Screen';
import { Loaded } from '../components/States';
import { Text } from '../components/Text';
import { adviceFor } from '../helpers/alertStory';
import { useOpenAlerts } from '../hooks/useOpenAlerts';
import { useResource } from '../hooks/useResource';
import { useSite } from '../hooks/useSite';
import { useWideLayout } from '../hooks/useWideLayout';
import { colors } from '../theme';

// No live event tells of a new worst value.
const whileOpen = ({ state }) => state.data?.state !== 'cleared' && MINUTE_MS / 2;

/** An open alert is already in the list of those, so it shows at once, and offline too. */
function useAlert(siteId, alertId) {
  const listed = useOpenAlerts(siteId).find(({ id }) => id === alertId);
  const resource = useResource(`/alerts/${alertId}`, null, {
    staleTime: 0,
    refetchInterval: whileOpen,
  });
  return { ...resource, data: resource.data ?? listed };
}

export function AlertScreen({ route, navigation }) {
  const { siteId, alertId } = route.params;
  const site = useSite(siteId);
  const resource = useAlert(siteId, alertId);
  const alert = resource.data;
  const isWide = useWideLayout();
  // On a phone it is pinned, since the chart and the timeline would push it out of sight.
  const acknowledge = alert?.state === 'active' && mayActAs('operator', site) && (
    <AcknowledgeAlert alert={alert} />
  );
  return (
    <Screen
      wide
      title={alert?.title ?? 'Alert'}
      subtitle={[site.name, alert?.deviceName].filter(Boolean).join(' · ')}
      onRefresh={resource.refetch}
      banner={<ConnectionBanner siteId={siteId} />}
      footer={!isWide && acknowledge}
    >
      <Loaded resource={resource}>
        {() => (
          <Columns>
            <AlertSummary alert={alert} timezone={site.timezone} />
            <>
              {alert.state !== 'cleared' && (
                <Card>
                  <Text color={colors.muted}>
                    <Text variant="strong">What to do: </Text>
                    {adviceFor(alert)}
                  </Text>
                </Card>
              )}
              <AlertTimeline alert={alert} site={site} />
              {isWide && acknowledge}
              <CauseLink alert={alert} site={site} navigation={navigation} />
            </>
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}
