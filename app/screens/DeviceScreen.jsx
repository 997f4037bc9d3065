import { mayActAs } from '@solar-monitor/domain/roles.js';

import { api } from '../api/client';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import {
  DeviceCondition,
  DeviceIdentity,
  DeviceReadings,
} from '../components/controls/DeviceFacts';
import { EmergencyStop } from '../components/controls/EmergencyStop';
import { Screen } from '../components/Screen';
import { ConfirmAction } from '../components/ConfirmAction';
import { ShareButton } from '../components/ShareButton';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { EmptyState, Loaded } from '../components/States';
import { stampText } from '../helpers/formatTime';
import { useAction } from '../hooks/useAction';
import { useDevices } from '../hooks/useDevices';
import { useOffline } from '../hooks/useOffline';
import { useSite } from '../hooks/useSite';
import { useUnits } from '../hooks/useUnits';

function RetireDevice({ device, onRetired }) {
  const retire = useAction(() => api.delete(`/devices/${device.id}`), {
    refreshes: [`/sites/${device.siteId}/devices`],
    onSuccess: onRetired,
  });
  return (
    <ConfirmAction
      action={retire}
      title={`Retire ${device.name}?`}
      message="It leaves the device list and its open alerts clear. Its history stays."
      confirmLabel="Retire"
    >
      {(opener) => <Button label="Retire device" variant="quiet" {...opener} />}
    </ConfirmAction>
  );
}

function DeviceDetails({ site, device, onRetired }) {
  const { timezone } = site;
  const facts = { device, timezone, units: useUnits() };
  // While the app is offline every device looks so, which is no reason to offer this.
  const mayRetire = !useOffline() && !device.online && mayActAs('operator', site);
  const period = device.lastSeen ? stampText(device.lastSeen, timezone) : 'Not reported yet';
  const condition = <DeviceCondition device={device} />;
  const readings = <DeviceReadings {...facts} />;
  const identity = <DeviceIdentity {...facts} />;
  return (
    <>
      {condition}
      <Columns>
        {readings}
        <>
          {identity}
          <ShareButton siteId={site.id} title={device.name} period={period}>
            {condition}
            {readings}
            {identity}
          </ShareButton>
          {mayRetire ? <RetireDevice device={device} onRetired={onRetired} /> : null}
        </>
      </Columns>
    </>
  );
}

export function DeviceScreen({ route, navigation }) {
  const { siteId, deviceId } = route.params;
  const site = useSite(siteId);
  const devices = useDevices(siteId);
  const device = devices.data?.find(({ id }) => id === deviceId);
  const stop = device && <EmergencyStop device={device} timezone={site.timezone} />;
  // A viewer has no button to keep within reach, only the news of a stop.
  const isPinned = mayActAs('operator', site);

  return (
    <Screen
      wide
      title={device?.name ?? 'Device'}
      subtitle={site.name}
      banner={<ConnectionBanner siteId={siteId} />}
      footer={isPinned && stop}
    >
      {!isPinned && stop}
      <Loaded resource={devices}>
        {() =>
          device ? (
            <DeviceDetails site={site} device={device} onRetired={() => navigation.goBack()} />
          ) : (
            <EmptyState
              icon="archive-outline"
              tone="neutral"
              title="This device is no longer listed"
              message="It has been retired. Its history stays in the site’s charts and reports."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
