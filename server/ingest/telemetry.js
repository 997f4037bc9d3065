import { roundReading } from '../../domain/readings.js';
import { partialFields, siteTotal } from '../../domain/siteTotals.js';
import { isoTime } from '../http/isoTime.js';

/** The live message for a site's newest live report, or null if it has had none. */
export function telemetryOf(site) {
  if (!site.lastLiveAt) return null;
  const isInReport = (device) => device.latestTs === site.latestTs;
  const valueOf = (device, field) => (isInReport(device) ? device.latestValue(field) : null);

  const message = {
    type: 'telemetry',
    siteId: site.id,
    ts: isoTime(site.latestTs),
    receivedAt: isoTime(site.lastLiveAt),
  };
  for (const plan of site.totalsPlan) {
    const total = siteTotal(plan, valueOf);
    message[plan.field] = total === null ? null : roundReading(total);
  }
  message.partialFields = partialFields(site.totalsPlan, valueOf);
  message.partial = message.partialFields.length > 0;
  message.devices = site.devices.filter(isInReport).map((one) => one.knownValues({ id: one.id }));
  return message;
}
