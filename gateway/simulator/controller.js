import { MINUTE_MS } from '../../domain/timing.js';

/** A stopped device runs again after this long, as if someone had reset it on site. */
export const RESET_AFTER_MS = 2 * MINUTE_MS;

const hourOf = (time) => Number(time.slice(0, 2)) + Number(time.slice(3)) / 60;

/** The simulated site's settings: its schedule, its generator strategy and its stopped devices. */
export function createController(devices, firstStrategy) {
  const inverter = devices.find(({ kind }) => kind === 'inverter');
  const generator = devices.find(({ kind }) => kind === 'generator');
  let slots = [];
  let strategy = firstStrategy;
  let strategyWantsPower = false;
  let finishedSlot = null;

  const handlers = {
    schedule(plan) {
      if (plan.slots.some(({ powerKw }) => powerKw > inverter.ratedKw)) {
        throw new Error(`The inverter is rated for ${inverter.ratedKw} kW.`);
      }
      slots = plan.slots.map((slot) => ({
        ...slot,
        from: hourOf(slot.start),
        to: hourOf(slot.end),
      }));
    },
    generator(newStrategy) {
      if (!generator) throw new Error('This site has no generator.');
      strategy = newStrategy;
    },
    estop({ serial }) {
      const device = devices.find((candidate) => candidate.serial === serial);
      if (!device) throw new Error(`This site has no device with the serial ${serial}.`);
      if (device.kind === 'meter') throw new Error('A meter has nothing to stop.');
      Object.assign(device, { running: false, stoppedForMs: 0 });
    },
  };

  return {
    commands: Object.keys(handlers).filter((kind) => kind !== 'generator' || generator),

    apply({ kind, payload }) {
      if (!Object.hasOwn(handlers, kind)) throw new Error(`This site does not take "${kind}".`);
      handlers[kind](payload);
    },

    resetStoppedDevices(stepMs) {
      for (const device of devices) {
        if (device.running) continue;
        device.running = device.stoppedForMs >= RESET_AFTER_MS;
        device.stoppedForMs += stepMs;
      }
    },

    /** The slot in force, if any. Its target stays `reached` until it ends, so it never hunts. */
    slotAt({ weekday, hour }, socPct) {
      const slot = slots.find(
        ({ days, from, to }) => hour >= from && hour < to && days.includes(weekday),
      );
      if (slot !== finishedSlot) finishedSlot = null;
      if (!slot) return null;
      const { mode, powerKw, targetSocPct } = slot;
      if (mode === 'charge' ? socPct >= targetSocPct : socPct <= targetSocPct) finishedSlot = slot;
      return { mode, powerKw, reached: slot === finishedSlot };
    },

    /** The most that the generator may give now: 0 unless the strategy or `needed` starts it. */
    generatorKw(socPct, needed) {
      if (!generator) return 0;
      const { enabled, startSocPct, stopSocPct, ratedKw, maxOutputPct } = strategy;
      strategyWantsPower =
        enabled && (strategyWantsPower ? socPct < stopSocPct : socPct <= startSocPct);
      if (!generator.running || !(strategyWantsPower || (needed && enabled))) return 0;
      return (Math.min(ratedKw, generator.ratedKw) * maxOutputPct) / 100;
    },
  };
}
