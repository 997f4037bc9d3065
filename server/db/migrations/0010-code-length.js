export async function up({ schema }) {
  await schema
    .alterTable('signIns')
    .addColumn('digits', 'integer', (column) => column.notNull().defaultTo(6))
    .execute();
}
