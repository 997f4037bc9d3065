import { sql } from 'kysely';

// name, table, columns and, for a partial index, its condition
const INDEXES = [
  ['openAlertsByTime', 'alerts', ['siteId', 'raisedAt', 'id'], sql`"clearedAt" is null`],
  ['stopAlerts', 'alerts', ['siteId', 'deviceId'], sql`code = 'ESTOP'`],
  ['pushesByKind', 'pushes', ['siteId', 'kind', 'turn']],
  ['stopsByDevice', 'pushes', ['siteId', 'deviceId', 'turn'], sql`"deviceId" is not null`],
  ['feedbackByTime', 'feedback', ['userId', 'sentAt']],
  ['abandonedSites', 'sites', ['abandonedAt'], sql`"abandonedAt" is not null`],
];

export async function up({ schema }) {
  for (const [name, table, columns, condition] of INDEXES) {
    const index = schema.createIndex(name).on(table).columns(columns);
    await (condition ? index.where(condition) : index).execute();
  }
}
