/** Brings a device's alarm alerts in line with the whole set that it now reports. */
export function judgeAlarms(site, device, alarms, moment) {
  if (moment.ts <= device.alarmsTs) return;
  device.alarmsTs = moment.ts;
  if (alarms.length === 0 && site.alerts.size === 0) return;

  const prefix = `alarm:${device.id}:`;
  const current = new Set();
  for (const alarm of alarms) {
    const code = String(alarm.code);
    const cause = prefix + code;
    const severity = alarm.severity ?? 'warning';
    const summary = `${device.name}: ${alarm.message || code}`;
    const open = site.alerts.get(cause);
    current.add(cause);
    if (open && (open.severity === 'critical' || severity === 'warning')) continue;
    // The warning may have been muted or acknowledged, so turning critical is an alert of its own.
    if (open) site.alerts.clear(open, moment.ts, 'escalated');
    site.alerts.raise({ cause, deviceId: device.id, code, summary, severity }, moment);
  }
  for (const alert of site.alerts.list()) {
    if (alert.cause.startsWith(prefix) && !current.has(alert.cause)) {
      site.alerts.clear(alert, moment.ts);
    }
  }
}
