// What is left of the panels' rating after heat, dirt, cable and inverter losses.
const PERFORMANCE_RATIO = 0.8;
// The share of a day's consumption that falls in the hours of sunshine.
const DAYTIME_SHARE = 0.4;
const DAYS_PER_YEAR = 365;

/** A rough estimate of what a PV system with a battery yields, uses itself and saves. */
export function estimateSolar({ consumptionKwh, pvKwp, sunHours, batteryKwh, tariffPerKwh }) {
  const dailyYieldKwh = pvKwp * sunHours * PERFORMANCE_RATIO;
  const selfUsedKwh = Math.min(dailyYieldKwh, consumptionKwh * DAYTIME_SHARE + batteryKwh);
  return {
    dailyYieldKwh,
    selfUsePct: dailyYieldKwh > 0 ? (selfUsedKwh / dailyYieldKwh) * 100 : 0,
    yearlySavings: selfUsedKwh * tariffPerKwh * DAYS_PER_YEAR,
  };
}
