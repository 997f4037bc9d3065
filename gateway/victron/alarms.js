import { MAX_ALARMS_PER_DEVICE } from '../../domain/limits.js';
import { isAlarmPath, numberAt } from './services.js';

const LEVELS = { 1: 'warning', 2: 'critical' };
// A battery monitor sets this alongside the alarm that names the cause.
const SUMMARY_PATH = 'Alarms/Alarm';
const ACRONYMS = /\b(soc|dc|ac|bms|l\d)\b/g;

function alarmAt(path, level) {
  const words = path
    .replace(/^.*Alarms\//, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('/', ' ')
    .toLowerCase();
  const message = words.replace(ACRONYMS, (word) => word.toUpperCase());
  // A warning has its own code, so that one which grows into an alarm raises a critical alert.
  const code = `${path.replace('Alarms/', '')}${level === 1 ? '/Warning' : ''}`
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .replaceAll('/', '_')
    .toUpperCase();
  return { code, message: message[0].toUpperCase() + message.slice(1), severity: LEVELS[level] };
}

/** A service's whole current set of alarms and error codes. */
export function alarmsOf(service) {
  const alarms = [...service.values]
    .filter(([path, level]) => LEVELS[level] && isAlarmPath(path) && path !== SUMMARY_PATH)
    .map(([path, level]) => alarmAt(path, level));
  const error = numberAt(service, 'VebusError') || numberAt(service, 'ErrorCode');
  if (error) {
    const onlyCostsYield = service.type === 'solarcharger' || service.type === 'pvinverter';
    const severity = onlyCostsYield ? 'warning' : 'critical';
    alarms.unshift({ code: `ERROR_${error}`, message: `Error ${error}`, severity });
  }
  return alarms.slice(0, MAX_ALARMS_PER_DEVICE);
}
