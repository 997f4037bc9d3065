import { MINUTE_MS, REPORT_INTERVAL_MS } from '../../domain/timing.js';
import { chargeLimitKw, dischargeLimitKw, store } from './battery.js';
import { createController } from './controller.js';
import { dispatch } from './dispatch.js';
import { drift, seededRandom } from './random.js';
import { readSensors } from './sensors.js';
import { SCENARIOS, SHAPES } from './shapes.js';
import { createSurroundings, localClock } from './surroundings.js';

const LONGEST_STEP_MS = 15 * MINUTE_MS;
const UNCOOLED_C = 60;

// How far above the room each kind settles at full power, and how slowly it gets there.
const HEATING = {
  battery: { riseC: 14, lagMs: 45 * MINUTE_MS },
  inverter: { riseC: 36, lagMs: 10 * MINUTE_MS },
  generator: { riseC: 62, lagMs: 5 * MINUTE_MS },
};

const sum = (values) => values.reduce((total, value) => total + value, 0);

/**
 * A model of one site, with no I/O. The same options and steps give the same readings.
 * `step(ts)` moves it to a later time in ms and gives a report's points. `apply({kind, payload})`
 * carries out a command or throws the reason why not.
 */
export function createSimulatedSite({
  shape: shapeName = 'hybrid',
  seed = 1,
  timezone = 'UTC',
  latitude = 35,
  socPct = 62,
  reservePct = 10,
  scenario: firstScenario = 'normal',
} = {}) {
  const shape = SHAPES[shapeName];
  if (!shape) throw new Error(`The shape must be one of: ${Object.keys(SHAPES).join(', ')}.`);
  const random = seededRandom(seed);
  const surroundingsAt = createSurroundings(shape, latitude, random);
  const devices = shape.devices.map(({ serial, kind, ratedKw, capacityKwh }, index) => ({
    serial,
    kind,
    ratedKw,
    capacityKwh,
    socPct: Math.max(0, socPct - 0.7 * (index - 1)),
    reservePct,
    powerKw: 0,
    tempC: null,
    running: true,
    stoppedForMs: 0,
  }));
  const [inverter] = devices;
  const packs = devices.filter(({ kind }) => kind === 'battery');
  const generator = devices.find(({ kind }) => kind === 'generator');
  const hasGrid = devices.some(({ kind }) => kind === 'meter');
  const controller = createController(devices, shape.strategy);
  let localTimeAt = localClock(timezone);
  let scenario;
  let lastTs = null;
  let mainsDrift = 0;

  /** Unless `gradually`, the reading jumps to just short of its default threshold. */
  function startScenario(name, { gradually = false } = {}) {
    if (!SCENARIOS.includes(name)) {
      throw new Error(`The scenario must be one of: ${SCENARIOS.join(', ')}.`);
    }
    scenario = name;
    if (gradually) return;
    if (name === 'low-soc') for (const pack of packs) pack.socPct = 20.2;
    if (name === 'overheat') packs[0].tempC = 44;
  }

  function shareBetweenPacks(batteryKw, limitsKw, stepMs) {
    const totalKw = sum(limitsKw);
    packs.forEach((pack, index) => {
      pack.powerKw = totalKw > 0 ? (batteryKw * limitsKw[index]) / totalKw : 0;
      store(pack, pack.powerKw, stepMs);
    });
  }

  function warm(device, roomC, stepMs) {
    const { riseC, lagMs } = HEATING[device.kind];
    const uncooled = scenario === 'overheat' && device === packs[0] && device.running;
    const settlesAtC = uncooled
      ? UNCOOLED_C
      : roomC + 2 + (riseC * Math.abs(device.powerKw)) / device.ratedKw;
    device.tempC ??= settlesAtC;
    device.tempC +=
      (settlesAtC - device.tempC) * (1 - Math.exp(-stepMs / (uncooled ? 6 * MINUTE_MS : lagMs)));
  }

  function step(ts) {
    const sinceMs = lastTs === null ? REPORT_INTERVAL_MS : ts - lastTs;
    const stepMs = Math.min(Math.max(sinceMs, 1), LONGEST_STEP_MS);
    lastTs = ts;
    controller.resetStoppedDevices(stepMs);

    const localTime = localTimeAt(ts);
    const { sunKw, demandKw, roomC } = surroundingsAt(ts, localTime.hour, stepMs);
    const draining = scenario === 'low-soc';
    const bankSocPct = sum(packs.map((pack) => pack.socPct)) / packs.length;
    const slot = controller.slotAt(localTime, bankSocPct);
    // With no grid, a charge slot has only the generator to draw on.
    const slotNeedsGenerator = !hasGrid && slot?.mode === 'charge' && !slot.reached;
    const generatorKw = controller.generatorKw(bankSocPct, slotNeedsGenerator);
    const inKw = packs.map((pack) => (pack.running ? chargeLimitKw(pack, stepMs) : 0));
    const outKw = packs.map((pack) => (pack.running ? dischargeLimitKw(pack, stepMs) : 0));

    const flows = dispatch({
      sunKw: draining ? sunKw * 0.05 : sunKw,
      demandKw: draining ? demandKw + inverter.ratedKw * 0.6 : demandKw,
      generatorKw: draining ? 0 : generatorKw,
      inverterKw: inverter.running ? inverter.ratedKw : 0,
      chargeKw: sum(inKw),
      dischargeKw: sum(outKw),
      hasGrid,
      slot,
    });
    shareBetweenPacks(flows.batteryKw, flows.batteryKw > 0 ? inKw : outKw, stepMs);
    inverter.powerKw = Math.max(flows.pvKw, Math.abs(flows.pvKw - flows.batteryKw));
    if (generator) generator.powerKw = flows.genKw;
    for (const device of devices) if (device.kind !== 'meter') warm(device, roomC, stepMs);

    mainsDrift = drift(random, mainsDrift, stepMs, 30 * MINUTE_MS);
    const conditions = { mainsDrift, failedToStart: draining && generatorKw > 0 };
    return devices.map((device) => readSensors(device, flows, conditions, random));
  }

  startScenario(firstScenario);
  return {
    devices: shape.devices,
    commands: controller.commands,
    apply: controller.apply,
    step,
    startScenario,
    setTimezone(name) {
      localTimeAt = localClock(name);
    },
    /** Reports as a gateway sends them, from `from` up to but not including `to`, both in ms. */
    *reports(from, to, stepMs = REPORT_INTERVAL_MS) {
      for (let ts = from; ts < to; ts += stepMs) {
        yield { ts: new Date(ts).toISOString(), points: step(ts) };
      }
    },
  };
}
