import { HOUR_MS } from '../../domain/timing.js';

const TAPER_FROM_PCT = 92;
export const ONE_WAY_EFFICIENCY = 0.97;

const kwFor = (pack, pct, stepMs) => ((pct / 100) * pack.capacityKwh * HOUR_MS) / stepMs;

/** The most that a pack can take over the next step. Charging tapers as it fills. */
export function chargeLimitKw(pack, stepMs) {
  const roomPct = 100 - pack.socPct;
  const taper = Math.min(1, 0.1 + roomPct / (100 - TAPER_FROM_PCT));
  return Math.min(pack.ratedKw * taper, kwFor(pack, roomPct, stepMs) / ONE_WAY_EFFICIENCY);
}

export function dischargeLimitKw(pack, stepMs) {
  const usablePct = Math.max(0, pack.socPct - pack.reservePct);
  return Math.min(pack.ratedKw, kwFor(pack, usablePct, stepMs) * ONE_WAY_EFFICIENCY);
}

export function store(pack, powerKw, stepMs) {
  const storedKw = powerKw > 0 ? powerKw * ONE_WAY_EFFICIENCY : powerKw / ONE_WAY_EFFICIENCY;
  pack.socPct = Math.min(100, pack.socPct + storedKw / kwFor(pack, 1, stepMs));
}

/** Sixteen LFP cells: flat in the middle, with a knee at each end, and sagging under load. */
export function terminalVoltage({ socPct, ratedKw }, powerKw) {
  const knees = Math.max(0, socPct - 95) * 0.35 - Math.max(0, 18 - socPct) * 0.15;
  return 51.4 + 0.022 * socPct + knees + (1.1 * powerKw) / ratedKw;
}
