import { HttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { listDevices } from './devices.js';

const tags = ['Devices'];

export async function deviceRoutes(app, { db, ingest }) {
  function deviceView({ slot, retiredAt, ...device }) {
    const own = ingest.devicePresence(device.siteId, device.id);
    // A gateway measures nothing itself: every report shows that it is there.
    const { online, lastSeen } = device.kind === 'gateway' ? ingest.presence(device.siteId) : own;
    return { ...device, online, lastSeen: isoTime(lastSeen), latest: own.latest };
  }

  app.get(
    '/sites/:id/devices',
    { config: { access: 'viewer' }, schema: { summary: "List a site's devices", tags } },
    async ({ site }) => {
      const devices = await listDevices(db, site.id);
      return devices.filter((device) => !device.retiredAt).map(deviceView);
    },
  );

  app.delete(
    '/devices/:id',
    { config: { access: 'operator' }, schema: { summary: 'Retire an offline device', tags } },
    async ({ site, row }, reply) => {
      if (!(await ingest.retireDevice(site.id, row.id))) {
        throw new HttpError(422, `${row.name} is online. Only an offline device can be retired.`);
      }
      return reply.status(204).send();
    },
  );
}
