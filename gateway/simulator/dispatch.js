const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

function wantedBatteryKw({ slot, hasGrid }, surplusKw) {
  // Spare sun still goes to the battery in a charge slot, and a discharge slot still covers the load.
  if (slot?.mode === 'charge') return Math.max(surplusKw, slot.reached ? 0 : slot.powerKw);
  if (slot?.mode === 'discharge' && hasGrid && !slot.reached) {
    return Math.min(surplusKw, -slot.powerKw);
  }
  return surplusKw;
}

/**
 * Shares out the power at one instant, so that PV + grid + generator = load + battery. `chargeKw`
 * and `dischargeKw` are what the bank can take and give; `generatorKw` is 0 unless it runs.
 */
export function dispatch(site) {
  const { sunKw, demandKw, generatorKw, inverterKw, chargeKw, dischargeKw, hasGrid } = site;
  const offeredKw = Math.min(sunKw, inverterKw);
  const mostInKw = Math.min(chargeKw, inverterKw);
  const mostOutKw = Math.min(dischargeKw, inverterKw - offeredKw);
  const surplusKw = offeredKw + generatorKw - demandKw;

  const wantedKw = wantedBatteryKw(site, surplusKw);
  const affordableKw = hasGrid ? wantedKw : Math.min(wantedKw, surplusKw);
  const batteryKw = clamp(affordableKw, -mostOutKw, mostInKw);

  // The generator backs off first: diesel is never exported or burnt in place of sun.
  const genKw = clamp(demandKw + batteryKw - offeredKw, 0, generatorKw);
  const shortKw = demandKw + batteryKw - offeredKw - genKw;
  if (hasGrid) return { pvKw: offeredKw, loadKw: demandKw, gridKw: shortKw, batteryKw, genKw };
  return {
    pvKw: offeredKw + Math.min(shortKw, 0),
    loadKw: demandKw - Math.max(shortKw, 0),
    gridKw: 0,
    batteryKw,
    genKw,
  };
}
