const pack = (number, capacityKwh, ratedKw) => ({
  serial: `SIM-BAT-${number}`,
  kind: 'battery',
  model: `Simulated ${capacityKwh} kWh LFP battery`,
  firmwareVersion: '2.4.1',
  capacityKwh,
  ratedKw,
});

const inverter = (ratedKw) => ({
  serial: 'SIM-INV-1',
  kind: 'inverter',
  model: `Simulated ${ratedKw} kW hybrid inverter`,
  firmwareVersion: '5.12.0',
  ratedKw,
});

const generator = (ratedKw) => ({
  serial: 'SIM-GEN-1',
  kind: 'generator',
  model: `Simulated ${ratedKw} kW diesel generator`,
  firmwareVersion: '1.8.3',
  ratedKw,
});

const METER = {
  serial: 'SIM-MET-1',
  kind: 'meter',
  model: 'Simulated grid meter',
  firmwareVersion: '1.0.7',
};

// Demand in each hour of the local day, as a share of the site's usual peak.
const HOME_HOURS = [
  0.25, 0.22, 0.2, 0.2, 0.2, 0.25, 0.5, 0.8, 0.65, 0.4, 0.35, 0.38, 0.5, 0.42, 0.35, 0.38, 0.55,
  0.85, 1, 0.95, 0.8, 0.65, 0.45, 0.3,
];
const WORK_HOURS = [
  0.3, 0.3, 0.3, 0.3, 0.32, 0.45, 0.7, 0.9, 1, 0.95, 0.9, 0.85, 0.7, 0.85, 0.9, 0.9, 0.95, 0.85,
  0.65, 0.5, 0.42, 0.36, 0.32, 0.3,
];

/**
 * The kinds of site that can be simulated. `applianceKw` is the largest load that switches on at
 * random. `strategy` is what the generator follows until it is sent another.
 */
export const SHAPES = {
  hybrid: {
    devices: [inverter(10), pack(1, 20, 10), METER, generator(8)],
    pvKwp: 11,
    peakLoadKw: 1.7,
    applianceKw: 3,
    loadHours: WORK_HOURS,
    strategy: { enabled: false, startSocPct: 30, stopSocPct: 80, ratedKw: 8, maxOutputPct: 80 },
  },
  residential: {
    devices: [inverter(5), pack(1, 5, 2.5), pack(2, 5, 2.5), METER],
    pvKwp: 6,
    peakLoadKw: 0.9,
    applianceKw: 2.4,
    loadHours: HOME_HOURS,
    strategy: null,
  },
  'off-grid': {
    devices: [inverter(15), pack(1, 20, 8), pack(2, 20, 8), generator(12)],
    pvKwp: 14,
    peakLoadKw: 4,
    applianceKw: 3.5,
    loadHours: WORK_HOURS,
    strategy: { enabled: true, startSocPct: 30, stopSocPct: 70, ratedKw: 12, maxOutputPct: 75 },
  },
};

/**
 * `low-soc`: a nearly empty battery, a dark sky, a heavy load and a generator that will not start.
 * `overheat`: the first battery's cooling has failed. Each crosses a new site's default threshold
 * within a minute.
 */
export const SCENARIOS = ['normal', 'low-soc', 'overheat'];
