import { object } from 'yup';
import { MAX_RULES_PER_SITE } from '../../domain/limits.js';
import { ruleSchema } from '../../domain/schemas/rule.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { HttpError } from '../http/errors.js';
import { listOf } from '../http/shapes.js';
import { validate } from '../http/validation.js';
import { lockSite } from '../sites/sites.js';
import { listRules, newRuleRow, ruleColumns, ruleView } from './rules.js';
import { RULE } from './shapes.js';

const route = describeRoutes('Rules');

async function addRule(trx, siteId, rule) {
  await lockSite(trx, siteId);
  const { count, last } = await trx
    .selectFrom('rules')
    .select(({ fn }) => [fn.countAll().as('count'), fn.max('position').as('last')])
    .where('siteId', '=', siteId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_RULES_PER_SITE) {
    throw new HttpError(422, `A site can have at most ${MAX_RULES_PER_SITE} rules`);
  }
  const row = newRuleRow(siteId, rule, (last ?? -1) + 1);
  await trx.insertInto('rules').values(row).execute();
  return row;
}

export async function ruleRoutes(app, { db, bus, ingest }) {
  async function putIntoEffect(siteId) {
    await ingest.refresh(siteId);
    bus.siteChanged(siteId, 'rules');
  }

  app.get(
    '/sites/:id/rules',
    route('viewer', "List a site's alert rules", { replies: { 200: listOf(RULE) } }),
    ({ site }) => listRules(db, site.id),
  );

  app.post(
    '/sites/:id/rules',
    route('operator', 'Add an alert rule', { body: ruleSchema, replies: { 201: RULE } }),
    async ({ site, body }, reply) => {
      const row = await db.transaction().execute((trx) => addRule(trx, site.id, body));
      await putIntoEffect(site.id);
      return reply.status(201).send(ruleView(row));
    },
  );

  app.put(
    '/rules/:id',
    {
      ...route('operator', 'Change some or all fields of an alert rule', {
        body: ruleSchema,
        replies: { 200: RULE },
      }),
      // Fields that are left out keep their value, so the whole rule is checked after merging.
      preValidation: async (request) => {
        validate(object(), request.body);
        request.body = { ...ruleView(request.row), ...request.body };
      },
    },
    async ({ site, row, body }) => {
      await db.updateTable('rules').set(ruleColumns(body)).where('id', '=', row.id).execute();
      await putIntoEffect(site.id);
      return ruleView({ ...row, ...body });
    },
  );

  app.delete(
    '/rules/:id',
    route('operator', 'Delete a rule and clear its alerts', { replies: { 204: null } }),
    async ({ site, row }, reply) => {
      await db.deleteFrom('rules').where('id', '=', row.id).execute();
      await putIntoEffect(site.id);
      return reply.status(204).send();
    },
  );
}
