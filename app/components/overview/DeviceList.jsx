import { fieldText } from '../../helpers/formatNumber';
import { whenText } from '../../helpers/formatTime';
import { STOP_CHIPS } from '../controls/DeviceFacts';
import { DEVICE_ICONS } from '../Icon';
import { Row, Section } from '../Section';

// What tells most about each kind of device, best first.
const HEADLINE_FIELDS = {
  battery: ['socPct', 'tempC', 'batteryKw'],
  inverter: ['pvKw', 'tempC', 'loadKw', 'socPct'],
  generator: ['genKw', 'tempC'],
  meter: ['gridKw', 'loadKw', 'pvKw'],
  gateway: ['tempC'],
};

function headline({ kind, reports, latest }, units) {
  return HEADLINE_FIELDS[kind]
    .filter((field) => reports.includes(field))
    .slice(0, 2)
    .map((field) => fieldText(field, latest?.[field], units))
    .join(' · ');
}

function condition({ online, lastSeen, stopState }, timezone) {
  const absence = lastSeen ? `Last seen ${whenText(lastSeen, timezone)}` : 'Not reported yet';
  const stop = stopState !== 'running' && STOP_CHIPS[stopState].label;
  return [stop, !online && absence].filter(Boolean).join(' · ');
}

export function DeviceList({ devices, timezone, units, onOpen }) {
  return (
    <Section title="Devices">
      {devices.map((device) => (
        <Row
          key={device.id}
          icon={DEVICE_ICONS[device.kind]}
          label={device.name}
          detail={condition(device, timezone)}
          value={headline(device, units)}
          dimmed={!device.online}
          onPress={() => onOpen(device)}
        />
      ))}
    </Section>
  );
}
