import { createLifecycle } from '../commands/lifecycle.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { HttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { listOf } from '../http/shapes.js';
import { listDevices, presenceOf } from './devices.js';
import { DEVICE } from './shapes.js';

const route = describeRoutes('Devices');

export async function deviceRoutes(app, context) {
  const { db, ingest } = context;
  const stops = createLifecycle(context);

  function deviceView({ slot, retiredAt, ...device }) {
    const { online, lastSeen, latest } = presenceOf(ingest, device);
    return { ...device, online, lastSeen: isoTime(lastSeen), latest };
  }

  app.get(
    '/sites/:id/devices',
    route('viewer', "List a site's devices", { replies: { 200: listOf(DEVICE) } }),
    async ({ site }) => {
      const devices = await listDevices(db, site.id);
      return devices.filter((device) => !device.retiredAt).map(deviceView);
    },
  );

  app.delete(
    '/devices/:id',
    route('operator', 'Retire an offline device', { replies: { 204: null } }),
    async ({ site, row }, reply) => {
      if (!(await ingest.retireDevice(site.id, row.id))) {
        throw new HttpError(422, `${row.name} is online. Only an offline device can be retired.`);
      }
      await stops.retireDevice(site.id, row.id);
      return reply.status(204).send();
    },
  );
}
