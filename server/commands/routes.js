import { DEVICE_NOT_CONNECTED, unsupportedReason } from '../../domain/commands.js';
import { roundReading } from '../../domain/readings.js';
import { generatorSchema } from '../../domain/schemas/generator.js';
import { scheduleSchema } from '../../domain/schemas/schedule.js';
import { presenceOf } from '../devices/devices.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { HttpError, notFound } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { validate } from '../http/validation.js';
import { startCourier } from './courier.js';
import { createLifecycle } from './lifecycle.js';
import { newestPush, pushView } from './pushes.js';
import { GENERATOR_STRATEGY, NEWEST_PUSH, PUSH, SCHEDULE } from './shapes.js';
import { isStopAlert } from './stops.js';

const NO_STRATEGY = {
  enabled: false,
  startSocPct: null,
  stopSocPct: null,
  ratedKw: null,
  maxOutputPct: null,
};

const route = describeRoutes('Controls');

/** The combined rating of the site's inverters, or null if the gateway has given none. */
async function inverterRating(db, siteId) {
  const { total } = await db
    .selectFrom('devices')
    .select((eb) => eb.fn.sum('ratedKw').as('total'))
    .where((eb) => eb.and({ siteId, kind: 'inverter' }))
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow();
  return total > 0 ? roundReading(total) : null;
}

export async function commandRoutes(app, context) {
  const { db, ingest, afterAcknowledge } = context;
  const lifecycle = createLifecycle(context);
  app.addHook('onClose', startCourier(context, lifecycle));
  afterAcknowledge.push(async (alert) => isStopAlert(alert) && lifecycle.acknowledgeStop(alert));

  async function send({ site, user }, kind, payload, deviceId = null) {
    const refusal = unsupportedReason(JSON.parse(site.commands), kind);
    if (refusal) throw new HttpError(422, refusal);
    const fields = { siteId: site.id, kind, payload, deviceId, sentByName: user.displayName };
    return pushView(await lifecycle.start(fields));
  }

  /** The plan that the gateway last applied, or `unset`, with the newest attempt as `push`. */
  async function readPlan(siteId, kind, unset) {
    const newest = await newestPush(db, { siteId, kind });
    const applied =
      newest?.state === 'applied'
        ? newest
        : await newestPush(db, { siteId, kind, state: 'applied' });
    return {
      siteId,
      ...(applied ? JSON.parse(applied.payload) : unset),
      appliedPushId: applied?.id ?? null,
      appliedAt: isoTime(applied?.resolvedAt),
      push: newest ? pushView(newest) : null,
    };
  }

  app.get(
    '/sites/:id/schedule',
    route('viewer', 'The storage schedule that the gateway last applied', {
      replies: { 200: SCHEDULE },
    }),
    async ({ site }) => {
      const plan = await readPlan(site.id, 'schedule', { slots: [] });
      const identify = (slot, index) => ({
        id: `${plan.appliedPushId}:${index}`,
        siteId: site.id,
        ...slot,
      });
      return {
        ...plan,
        slots: plan.slots.map(identify),
        maxPowerKw: await inverterRating(db, site.id),
      };
    },
  );

  app.put(
    '/sites/:id/schedule',
    route('operator', 'Send a storage schedule to the gateway', {
      body: scheduleSchema(null),
      replies: { 200: PUSH },
    }),
    async (request) => {
      const schema = scheduleSchema(await inverterRating(db, request.site.id));
      return send(request, 'schedule', validate(schema, request.body));
    },
  );

  app.get(
    '/sites/:id/generator',
    route('viewer', 'The generator strategy that the gateway last applied', {
      replies: { 200: GENERATOR_STRATEGY },
    }),
    ({ site }) => readPlan(site.id, 'generator', NO_STRATEGY),
  );

  app.put(
    '/sites/:id/generator',
    route('operator', 'Send a generator strategy to the gateway', {
      body: generatorSchema,
      replies: { 200: PUSH },
    }),
    (request) => send(request, 'generator', request.body),
  );

  app.get(
    '/devices/:id/estop',
    route('viewer', "A device's newest emergency stop", { replies: { 200: NEWEST_PUSH } }),
    async ({ site, row: device }) => {
      const push = await newestPush(db, { siteId: site.id, deviceId: device.id });
      return { push: push ? pushView(push) : null };
    },
  );

  app.post(
    '/devices/:id/estop',
    route('operator', 'Stop a device', { replies: { 201: PUSH } }),
    async (request, reply) => {
      const { id, serial, retiredAt } = request.row;
      if (retiredAt !== null) throw notFound('device');
      if (!presenceOf(ingest, request.row).online) throw new HttpError(422, DEVICE_NOT_CONNECTED);
      const push = await send(request, 'estop', { serial }, id);
      return reply.status(201).send(push);
    },
  );

  app.get(
    '/pushes/:id',
    route('viewer', 'One command and its state', { replies: { 200: PUSH } }),
    ({ row }) => pushView(row),
  );
}
