import { randomUUID } from 'node:crypto';
import { DEFAULT_RULES } from '../../domain/alertStep.js';

export const ruleColumns = (rule) => ({ ...rule, enabled: Number(rule.enabled) });

export const ruleView = ({ position, ...row }) => ({ ...row, enabled: Boolean(row.enabled) });

export const newRuleRow = (siteId, rule, position) => ({
  id: randomUUID(),
  siteId,
  position,
  ...ruleColumns(rule),
});

export function insertDefaultRules(db, siteId) {
  const rows = DEFAULT_RULES.map((rule, position) => newRuleRow(siteId, rule, position));
  return db.insertInto('rules').values(rows).execute();
}

export async function listRules(db, siteId) {
  const rows = await db
    .selectFrom('rules')
    .selectAll()
    .where('siteId', '=', siteId)
    .orderBy('position')
    .orderBy('id')
    .execute();
  return rows.map(ruleView);
}
