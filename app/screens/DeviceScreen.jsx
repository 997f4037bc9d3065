import { mayActAs } from '@solar-monitor/domain/roles.js';

import { api } from '../api/client';
import { Button } from '../components/Button';
import {
  DeviceCondition,
  DeviceIdentity,
  DeviceReadings,
  stampText,
} from '../components/controls/DeviceFacts';
import { EmergencyStop } from '../components/controls/EmergencyStop';
import { Screen } from '../components/Screen';
import { ConfirmAction } from '../components/settings/ConfirmAction';
import { Shareable } from '../components/share/Shareable';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { EmptyState, Loaded } from '../components/States';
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
  return (
    <>
      <Shareable siteId={site.id} title={device.name} period={period}>
        <DeviceCondition device={device} />
        <DeviceReadings {...facts} />
        <DeviceIdentity {...facts} />
      </Shareable>
      {mayRetire ? <RetireDevice device={device} onRetired={onRetired} /> : null}
    </>
  );
}

export function DeviceScreen({ route, navigation }) {
  const { siteId, deviceId } = route.params;
  const site = useSite(siteId);
  const devices = useDevices(siteId);
  const device = devices.data?.find(({ id }) => id === deviceId);

  return (
    <Screen
      title={device?.name ?? 'Device'}
      subtitle={site.name}
      banner={<ConnectionBanner siteId={siteId} />}
      footer={device && <EmergencyStop device={device} timezone={site.timezone} />}
    >
      <Loaded resource={devices}>
        {() =>
          device ? (
            <DeviceDetails site={site} device={device} onRetired={() => navigation.goBack()} />
          ) : (
            <EmptyState
              icon="archive-outline"
              tone="neutral"
              title="This device is no longer listed"
              message="It has been retired. Its history stays in the site's charts and reports."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
