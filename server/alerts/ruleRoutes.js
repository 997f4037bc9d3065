import { object } from 'yup';
import { MAX_RULES_PER_SITE } from '../../domain/limits.js';
import { ruleSchema } from '../../domain/schemas/rule.js';
import { HttpError } from '../http/errors.js';
import { validate } from '../http/validation.js';
import { listRules, newRuleRow, ruleColumns, ruleView } from './rules.js';

const tags = ['Rules'];
const operators = { access: 'operator' };

export async function ruleRoutes(app, { db, bus, ingest }) {
  async function putIntoEffect(siteId) {
    await ingest.refresh(siteId);
    bus.siteChanged(siteId, 'rules');
  }

  app.get(
    '/sites/:id/rules',
    { config: { access: 'viewer' }, schema: { summary: "List a site's alert rules", tags } },
    ({ site }) => listRules(db, site.id),
  );

  app.post(
    '/sites/:id/rules',
    { config: operators, schema: { summary: 'Add an alert rule', tags, body: ruleSchema } },
    async ({ site, body }, reply) => {
      const { count, last } = await db
        .selectFrom('rules')
        .select(({ fn }) => [fn.countAll().as('count'), fn.max('position').as('last')])
        .where('siteId', '=', site.id)
        .executeTakeFirstOrThrow();
      if (count >= MAX_RULES_PER_SITE) {
        throw new HttpError(422, `A site can have at most ${MAX_RULES_PER_SITE} rules`);
      }
      const row = newRuleRow(site.id, body, (last ?? -1) + 1);
      await db.insertInto('rules').values(row).execute();
      await putIntoEffect(site.id);
      return reply.status(201).send(ruleView(row));
    },
  );

  app.put(
    '/rules/:id',
    {
      config: operators,
      // Fields that are left out keep their value, so the whole rule is checked after merging.
      preValidation: async (request) => {
        validate(object(), request.body);
        request.body = { ...ruleView(request.row), ...request.body };
      },
      schema: { summary: 'Change some or all fields of an alert rule', tags, body: ruleSchema },
    },
    async ({ site, row, body }) => {
      await db.updateTable('rules').set(ruleColumns(body)).where('id', '=', row.id).execute();
      await putIntoEffect(site.id);
      return ruleView({ ...row, ...body });
    },
  );

  app.delete(
    '/rules/:id',
    { config: operators, schema: { summary: 'Delete a rule and clear its alerts', tags } },
    async ({ site, row }, reply) => {
      await db.deleteFrom('rules').where('id', '=', row.id).execute();
      await putIntoEffect(site.id);
      return reply.status(204).send();
    },
  );
}
