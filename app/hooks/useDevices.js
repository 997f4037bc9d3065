import { isLive, newestReadingOf, readingStore } from '../services/readings';
import { useResource } from './useResource';
import { useStore } from './useStore';

const unknownValues = (device) =>
  Object.fromEntries(
    [...device.reports, ...Object.keys(device.latest ?? {})].map((field) => [field, null]),
  );

function upToDate(device, siteId) {
  const fetchedAt = device.lastSeen ? Date.parse(device.lastSeen) : null;
  const reading = newestReadingOf(siteId, device.id);
  const streamedAt = reading ? Date.parse(reading.receivedAt) : null;
  if (streamedAt <= fetchedAt) return { ...device, online: device.online && isLive(fetchedAt) };

  const { id, ...values } = reading.devices.find((point) => point.id === device.id);
  return {
    ...device,
    online: isLive(streamedAt),
    lastSeen: reading.receivedAt,
    latest: { ...unknownValues(device), ...values, ts: reading.ts },
  };
}

/** The resource of a site's devices, with `latest`, `lastSeen` and `online` kept live. */
export function useDevices(siteId) {
  const resource = useResource(`/sites/${siteId}/devices`);
  // Re-renders with each reading, and when the site stops being live.
  useStore(readingStore(siteId));
  return { ...resource, data: resource.data?.map((device) => upToDate(device, siteId)) };
}
