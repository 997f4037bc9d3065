import { MAX_DEVICES_PER_SITE } from '../../domain/limits.js';
import { isInRange, roundReading } from '../../domain/readings.js';
import { alarmsOf } from './alarms.js';
import { flowsOf, kilowatts } from './flows.js';
import { numberAt, textAt } from './services.js';

const MAX_TEXT_LENGTH = 60;
const BATTERY_SENSOR = 0;
const COLD_C = 10;
const WARM_C = 35;

const acOutput = { kind: 'inverter', voltageV: 'Ac/Out/L1/V', currentA: 'Ac/Out/L1/I' };
const acMeter = { voltageV: 'Ac/L1/Voltage', currentA: 'Ac/L1/Current' };
const dcOutput = { voltageV: 'Dc/0/Voltage', currentA: 'Dc/0/Current' };
const engine = { kind: 'generator', tempC: 'Engine/CoolantTemperature' };

// For each type of service: the kind of device that it is, and the paths of its own readings.
const TYPES = {
  battery: { kind: 'battery', socPct: 'Soc', tempC: 'Dc/0/Temperature' },
  vebus: acOutput,
  multi: acOutput,
  inverter: acOutput,
  pvinverter: { kind: 'inverter', ...acMeter },
  solarcharger: { kind: 'inverter', ...dcOutput },
  charger: { kind: 'inverter', ...dcOutput },
  genset: { ...engine, ...acMeter },
  dcgenset: { ...engine, ...dcOutput },
  grid: { kind: 'meter', ...acMeter },
};

const readingAt = (service, path) => {
  const value = numberAt(service, path);
  return value === null ? null : roundReading(value);
};

/** Victron's own products give a version as hexadecimal digits: 0x308 is 3.08, 0x106ff is 1.06. */
function firmwareOf(service) {
  const version = numberAt(service, 'FirmwareVersion');
  if (version === null) return textAt(service, 'FirmwareVersion');
  if (version < 0x100) return String(version);
  const digits = version.toString(16);
  if (service.type === 'vebus') return digits;
  const release = version > 0xffff ? digits.slice(0, -2) : digits;
  return `${release.slice(0, -2)}.${release.slice(-2)}`;
}

function describe(service, serial) {
  const capacityAh =
    numberAt(service, 'InstalledCapacity') ?? numberAt(service, 'Settings/Battery/Capacity');
  const details = {
    name: textAt(service, 'CustomName')?.slice(0, MAX_TEXT_LENGTH),
    model: textAt(service, 'ProductName')?.slice(0, MAX_TEXT_LENGTH),
    firmwareVersion: firmwareOf(service)?.slice(0, MAX_TEXT_LENGTH),
    capacityKwh: (capacityAh * numberAt(service, 'Settings/Battery/NominalVoltage')) / 1000,
    ratedKw: kilowatts(numberAt(service, 'Ac/Out/NominalInverterPower')),
  };
  const known = Object.entries(details).filter(([, value]) => value);
  return { serial, kind: TYPES[service.type].kind, ...Object.fromEntries(known) };
}

/** One figure for all of a bank's sensors: the hottest, unless the danger is the cold. */
function bankTemperature(own, services) {
  const probes = services.map((service) => {
    if (service.type === 'battery') return null;
    const isBatterySensor = numberAt(service, 'TemperatureType') === BATTERY_SENSOR;
    if (isBatterySensor) return readingAt(service, 'Temperature');
    return TYPES[service.type]?.kind === 'inverter' ? readingAt(service, 'Dc/0/Temperature') : null;
  });
  const known = [own, ...probes].filter((value) => isInRange('tempC', value));
  if (known.length === 0) return null;
  const [coldest, hottest] = [Math.min(...known), Math.max(...known)];
  return coldest < COLD_C && hottest < WARM_C ? coldest : hottest;
}

/** The monitor that the GX device has chosen for the bank. It may have chosen none of them. */
function mainMonitor(system, services) {
  const monitors = services.filter(({ type }) => type === 'battery');
  if (!system?.values.has('ActiveBatteryService')) return monitors[0];
  const chosen = textAt(system, 'ActiveBatteryService');
  return monitors.find(({ id }) => chosen === `com.victronenergy.${id}`);
}

const bankFlow = (service, path) => ({
  batteryKw: kilowatts(numberAt(service, `${path}/Power`)),
  voltageV: readingAt(service, `${path}/Voltage`),
  currentA: readingAt(service, `${path}/Current`),
});

/** Turns a GX device's services into a hello's `devices` and a report's `points`. */
export function readEquipment(portalId, services) {
  const system = services.find(({ type }) => type === 'system');
  const main = mainMonitor(system, services);
  const devices = [{ serial: portalId, kind: 'gateway', model: 'Victron GX device' }];
  const points = [{ serial: portalId, ...flowsOf(services) }];

  // With no monitor, the bank still needs a device for its charge and its probes to be judged on.
  const bank = {
    socPct: readingAt(system, 'Dc/Battery/Soc'),
    tempC: bankTemperature(null, services),
    ...bankFlow(system, 'Dc/Battery'),
  };
  if (!main && Object.values(bank).some((value) => value !== null)) {
    const serial = `${portalId}-bank`;
    devices.push({ serial, kind: 'battery', model: 'Battery bank with no monitor' });
    points.push({ serial, ...bank });
  }

  for (const service of services.filter(({ type }) => Object.hasOwn(TYPES, type))) {
    if (devices.length === MAX_DEVICES_PER_SITE) break;
    const own = (textAt(service, 'Serial') ?? textAt(service, 'Devices/0/SerialNumber'))?.slice(
      0,
      64,
    );
    const isUsable = own && !devices.some(({ serial }) => serial === own);
    const serial = isUsable ? own : `${portalId}-${service.type}-${service.instance}`;
    const { kind, ...paths } = TYPES[service.type];
    const point = { serial, alarms: alarmsOf(service) };
    for (const [field, path] of Object.entries(paths)) point[field] = readingAt(service, path);
    if (service === main) {
      // The site's figures add up its batteries, so only one monitor may give the bank's flow.
      Object.assign(point, bankFlow(main, 'Dc/0'), {
        tempC: bankTemperature(point.tempC, services),
      });
    }
    devices.push(describe(service, serial));
    points.push(point);
  }
  return { devices, points };
}
