import { roundReading } from '../../domain/readings.js';
import { numberAt } from './services.js';

const PHASES = ['L1', 'L2', 'L3'];
const AC_PV_POSITIONS = ['Ac/PvOnGrid', 'Ac/PvOnOutput', 'Ac/PvOnGenset'];
// What an AC input is wired to: 1 is the grid, 2 a generator and 3 shore power.
const GRID = { path: 'Ac/Grid', meter: 'grid', sources: [1, 3] };
const GENERATOR = { path: 'Ac/Genset', meter: 'genset', sources: [2] };

export const kilowatts = (watts) => (watts === null ? null : roundReading(watts / 1000));

/** Phases and sources that a site lacks are null, so a sum is unknown only if all its parts are. */
function sumOfKnown(values) {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? known.reduce((total, value) => total + value) : null;
}

const overPhases = (service, path) =>
  sumOfKnown(PHASES.map((phase) => numberAt(service, `${path}/${phase}/Power`)));

/**
 * The site's flows. The GX device's system service has already merged its meters and inverters,
 * so its totals count nothing twice. Where it has no total, the devices' own meters stand in.
 */
export function flowsOf(services) {
  const ofType = (type) => services.filter((service) => service.type === type);
  const each = (type, path) => ofType(type).map((service) => numberAt(service, path));
  const [system] = ofType('system');

  function acInputW({ path, meter: meterType, sources }) {
    const [meter] = ofType(meterType);
    const measured = overPhases(system, path) ?? overPhases(meter, 'Ac');
    if (measured !== null || meter) return measured;
    // An inverter measures only the input that it is connected to. The other one carries nothing.
    const inputs = ['Ac/In/0', 'Ac/In/1'].filter((input) =>
      sources.includes(numberAt(system, `${input}/Source`)),
    );
    const isOpen = (input) => numberAt(system, `${input}/Connected`) === 0;
    return inputs.length > 0 && inputs.every(isOpen) ? 0 : null;
  }

  const dcPvW = numberAt(system, 'Dc/Pv/Power') ?? sumOfKnown(each('solarcharger', 'Yield/Power'));
  const acPvW =
    sumOfKnown(AC_PV_POSITIONS.map((position) => overPhases(system, position))) ??
    sumOfKnown(ofType('pvinverter').map((inverter) => overPhases(inverter, 'Ac')));
  // The GX device estimates DC loads from what is left over, which can come out below zero.
  const dcLoadW = numberAt(system, 'Dc/System/Power');

  return {
    pvKw: kilowatts(sumOfKnown([dcPvW, acPvW])),
    loadKw: kilowatts(
      sumOfKnown([overPhases(system, 'Ac/Consumption'), dcLoadW && Math.max(0, dcLoadW)]),
    ),
    gridKw: kilowatts(acInputW(GRID)),
    genKw: kilowatts(sumOfKnown([acInputW(GENERATOR), ...each('dcgenset', 'Dc/0/Power')])),
  };
}
