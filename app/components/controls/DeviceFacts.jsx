import { DASH, energyText, fieldText, powerText } from '../../helpers/formatNumber';
import { stampText } from '../../helpers/formatTime';
import { capitalised } from '../../helpers/ruleWords';
import { useOffline } from '../../hooks/useOffline';
import { Chip, ChipRow, StatusChip } from '../Chip';
import { Row, Section } from '../Section';

export const STOP_CHIPS = {
  stopping: { label: 'Stopping', icon: 'timer-sand', tone: 'warning' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'critical' },
  failed: { label: 'Stop failed', icon: 'alert-octagon', tone: 'critical' },
  running: { label: 'Running', icon: 'play-circle', tone: 'good' },
};

const READINGS = {
  socPct: { label: 'State of charge' },
  pvKw: { label: 'PV power' },
  loadKw: { label: 'Load power' },
  gridKw: { label: 'Grid power', directions: ['Importing', 'Exporting'] },
  batteryKw: { label: 'Battery power', directions: ['Charging', 'Discharging'] },
  genKw: { label: 'Generator power' },
  voltageV: { label: 'Voltage' },
  currentA: { label: 'Current' },
  tempC: { label: 'Temperature' },
};

function direction([positive, negative] = [], value) {
  if (!value) return undefined;
  return value > 0 ? positive : negative;
}

export function DeviceCondition({ device: { online, stopState } }) {
  const status = online ? 'online' : 'offline';
  return (
    <ChipRow>
      <StatusChip status={useOffline() ? 'unknown' : status} />
      {/* No one knows whether a silent device still runs, but a stop stays worth showing. */}
      {online || stopState !== 'running' ? <Chip {...STOP_CHIPS[stopState]} /> : null}
    </ChipRow>
  );
}

/** Every value that the device has ever reported: grey and dated once it is offline. */
export function DeviceReadings({ device: { reports, latest, online, lastSeen }, timezone, units }) {
  const fields = Object.keys(READINGS).filter(
    (field) => reports.includes(field) || latest?.[field] != null,
  );
  const isOld = !online && lastSeen;
  return (
    <Section title={isOld ? `Telemetry as of ${stampText(lastSeen, timezone)}` : 'Telemetry'}>
      {fields.length === 0 && (
        <Row label="No readings" detail="This device has not reported any values." />
      )}
      {fields.map((field) => (
        <Row
          key={field}
          label={READINGS[field].label}
          detail={online ? direction(READINGS[field].directions, latest?.[field]) : undefined}
          value={fieldText(field, latest?.[field], units)}
          dimmed={!online}
        />
      ))}
    </Section>
  );
}

export function DeviceIdentity({ device, timezone, units }) {
  const { kind, model, serial, firmwareVersion, capacityKwh, ratedKw, lastSeen } = device;
  return (
    <Section title="Device">
      <Row label="Type" value={capitalised(kind)} />
      <Row label="Model" value={model || DASH} />
      <Row label="Serial" value={serial} />
      <Row label="Firmware" value={firmwareVersion || DASH} />
      {capacityKwh ? <Row label="Capacity" value={energyText(capacityKwh, units)} /> : null}
      {ratedKw ? <Row label="Rated power" value={powerText(ratedKw, units)} /> : null}
      <Row label="Last seen" value={lastSeen ? stampText(lastSeen, timezone) : 'Never'} />
    </Section>
  );
}
