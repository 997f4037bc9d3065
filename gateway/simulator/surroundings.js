import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { drift, noise } from './random.js';

const RADIANS = Math.PI / 180;
const OFFSET_CACHE_MS = 15 * MINUTE_MS;
const PV_EFFICIENCY = 0.86;
const APPLIANCE_GAP_MS = 100 * MINUTE_MS;

/** Gives the weekday (1 is Monday) and the fractional hour at a time, in one zone. */
export function localClock(timezone) {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`Unknown time zone "${timezone}". Use a name like Europe/London.`);
  let cachedSpan;
  let offsetMs;
  return (ts) => {
    const span = Math.floor(ts / OFFSET_CACHE_MS);
    if (span !== cachedSpan) [cachedSpan, offsetMs] = [span, -zone.utcOffset(ts) * MINUTE_MS];
    const local = ts + offsetMs;
    return {
      weekday: ((Math.floor(local / DAY_MS) + 3) % 7) + 1,
      hour: (local % DAY_MS) / HOUR_MS,
    };
  };
}

/** The weather and the demand that a site meets, stepped forward in time. */
export function createSurroundings(shape, latitude, random) {
  const latitudeSin = Math.sin(latitude * RADIANS);
  const latitudeCos = Math.cos(latitude * RADIANS);
  let front = noise(random);
  let cloud = 0;
  let activity = 0;
  let applianceKw = 0;
  let applianceUntil = 0;

  function sunshine(hour, season) {
    const declination = 23.44 * RADIANS * season;
    const height =
      latitudeSin * Math.sin(declination) +
      latitudeCos * Math.cos(declination) * Math.cos((hour - 12.5) * 15 * RADIANS);
    if (height <= 0) return 0;
    const clearness = 0.14 + 0.86 / (1 + Math.exp(-(1.3 + 1.5 * front + 0.9 * cloud)));
    // Tilted panels catch more of a low sun than the ground does.
    return height * (1.35 - 0.35 * height) * clearness;
  }

  function demand(ts, hour, stepMs) {
    const whole = Math.floor(hour);
    const [from, to] = [shape.loadHours[whole], shape.loadHours[(whole + 1) % 24]];
    const usual = from + (to - from) * (hour - whole);
    if (ts >= applianceUntil) {
      const switchesOn = random() < (usual * stepMs) / APPLIANCE_GAP_MS;
      applianceKw = switchesOn ? shape.applianceKw * (0.3 + 0.7 * random()) : 0;
      if (switchesOn) applianceUntil = ts + (2 + 25 * random()) * MINUTE_MS;
    }
    const flicker = 1 + 0.012 * noise(random);
    return (shape.peakLoadKw * usual * Math.exp(0.15 * activity) + applianceKw) * flicker;
  }

  return (ts, hour, stepMs) => {
    front = drift(random, front, stepMs, DAY_MS);
    cloud = drift(random, cloud, stepMs, 25 * MINUTE_MS);
    activity = drift(random, activity, stepMs, 15 * MINUTE_MS);
    // 1 at the June solstice and -1 at the December one.
    const season = Math.sin((2 * Math.PI * (ts / DAY_MS - 79)) / 365.2425);
    const summer = season * Math.sign(latitude);
    return {
      sunKw: shape.pvKwp * PV_EFFICIENCY * sunshine(hour, season),
      demandKw: demand(ts, hour, stepMs),
      roomC: 19 + 5 * summer + 2.5 * Math.cos((hour - 16) * 15 * RADIANS) + front,
    };
  };
}
