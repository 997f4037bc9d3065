import { useIsFocused } from '@react-navigation/native';
import { mayActAs } from '@solar-monitor/domain/roles.js';

import { Banner } from '../components/Banner';
import { Columns } from '../components/Columns';
import { AlertStrip } from '../components/overview/AlertStrip';
import { AwaitingGateway } from '../components/overview/AwaitingGateway';
import { ChargeCard } from '../components/overview/ChargeCard';
import { DeviceList } from '../components/overview/DeviceList';
import { FlowDiagram } from '../components/overview/FlowDiagram';
import { Screen } from '../components/Screen';
import { Row, Section } from '../components/Section';
import { Loaded } from '../components/States';
import { TodayCard } from '../components/overview/TodayCard';
import { whenText } from '../helpers/formatTime';
import { missingReadingsText } from '../helpers/powerFlows';
import { useDevices } from '../hooks/useDevices';
import { useFreshness } from '../hooks/useFreshness';
import { useOffline } from '../hooks/useOffline';
import { useReading } from '../hooks/useReading';
import { useSite } from '../hooks/useSite';
import { useUnits } from '../hooks/useUnits';
import { refreshEverything } from '../services/resources';
import { serverNow } from '../services/serverClock';

// Each part subscribes to what it shows, so that a reading leaves the rest of the screen alone.
function LivePower({ site, onOpenSettings }) {
  const reading = useReading(site.id);
  const { live, updatedAt } = useFreshness(site.id);
  const devices = useDevices(site.id).data ?? [];
  const units = useUnits();
  const visible = useIsFocused();
  if (!reading) return <AwaitingGateway site={site} onOpenSettings={onOpenSettings} />;

  const shown = {
    reading,
    visible,
    asOf: live ? null : whenText(updatedAt, site.timezone, serverNow()),
  };
  const hasBattery =
    reading.socPct != null ||
    devices.some(({ kind, reports }) => kind === 'battery' || reports.includes('socPct'));
  return (
    <>
      <FlowDiagram {...shown} units={units} />
      {reading.partial && (
        <Banner
          icon="circle-half-full"
          message="Totals are partial"
          detail={missingReadingsText(reading, devices)}
        />
      )}
      {hasBattery && <ChargeCard {...shown} siteId={site.id} devices={devices} />}
    </>
  );
}

function Equipment({ site, onOpen }) {
  const resource = useDevices(site.id);
  const units = useUnits();
  return (
    <Loaded resource={resource}>
      {(devices) =>
        devices.length > 0 && (
          <DeviceList devices={devices} timezone={site.timezone} units={units} onOpen={onOpen} />
        )
      }
    </Loaded>
  );
}

function SiteLinks({ site, onOpen }) {
  // For a viewer these two lead only to something to read, which works offline too.
  const controlsOff = useOffline() && mayActAs('operator', site);
  const link = (screen) => ({ onPress: () => onOpen(screen) });
  return (
    <Section title="Site">
      <Row icon="tune-variant" label="Thresholds" {...link('Thresholds')} />
      <Row
        icon="calendar-clock"
        label="Storage schedule"
        disabled={controlsOff}
        {...link('Schedule')}
      />
      <Row
        icon="engine-outline"
        label="Generator strategy"
        disabled={controlsOff}
        {...link('Generator')}
      />
      <Row icon="folder-outline" label="Documents" {...link('Documents')} />
      <Row icon="cog-outline" label="Site settings" {...link('SiteSettings')} />
    </Section>
  );
}

export function OverviewScreen({ route, navigation }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const open = (screen, params) => navigation.navigate(screen, { siteId, ...params });

  return (
    <Screen wide onRefresh={refreshEverything}>
      <AlertStrip
        site={site}
        onOpen={({ id }) => open('Alert', { alertId: id })}
        onShowAll={() => open('Alerts')}
      />
      <Columns>
        <LivePower site={site} onOpenSettings={() => open('SiteSettings')} />
        <>
          <TodayCard siteId={siteId} />
          <Equipment site={site} onOpen={({ id }) => open('Device', { deviceId: id })} />
          <SiteLinks site={site} onOpen={open} />
        </>
      </Columns>
    </Screen>
  );
}
