import { terminalVoltage } from './battery.js';
import { noise } from './random.js';

const MAINS_V = 230;
const BATTERY_ALARM_C = 57;

const TOO_HOT = { code: 'BMS_HIGH_TEMP', message: 'Cell temperature high', severity: 'critical' };
const NO_START = { code: 'START_FAILED', message: 'Engine failed to start', severity: 'warning' };

// Instruments resolve a watt and a tenth of most other units. Adding 0 turns -0 into 0.
const watts = (kw) => Math.round(kw * 1000) / 1000 + 0;
const tenths = (value) => Math.round(value * 10) / 10 + 0;
const hundredths = (value) => Math.round(value * 100) / 100 + 0;

/** What one device's instruments show, given the site's true flows. */
export function readSensors(device, flows, { mainsDrift, failedToStart }, random) {
  const { serial, kind, running } = device;
  const mainsV = MAINS_V + 1.8 * mainsDrift + 0.12 * noise(random);
  if (kind === 'meter') {
    const currentA = tenths((flows.gridKw * 1000) / mainsV);
    return { serial, gridKw: watts(flows.gridKw), voltageV: tenths(mainsV), currentA };
  }

  const tempC = tenths(device.tempC + 0.02 * noise(random));
  if (kind === 'battery') {
    const voltageV = terminalVoltage(device, device.powerKw) + 0.005 * noise(random);
    return {
      serial,
      batteryKw: watts(device.powerKw),
      socPct: tenths(device.socPct),
      tempC,
      voltageV: hundredths(voltageV),
      currentA: tenths((device.powerKw * 1000) / voltageV),
      running,
      alarms: device.tempC > BATTERY_ALARM_C ? [TOO_HOT] : [],
    };
  }
  if (kind === 'generator') {
    return {
      serial,
      genKw: watts(flows.genKw),
      tempC,
      voltageV: flows.genKw > 0 ? tenths(mainsV) : 0,
      currentA: tenths((flows.genKw * 1000) / mainsV),
      running,
      alarms: failedToStart ? [NO_START] : [],
    };
  }
  return {
    serial,
    pvKw: watts(flows.pvKw),
    loadKw: watts(flows.loadKw),
    tempC,
    voltageV: flows.loadKw > 0 ? tenths(mainsV) : 0,
    currentA: tenths((flows.loadKw * 1000) / mainsV),
    running,
  };
}
