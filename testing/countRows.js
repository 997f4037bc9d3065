export async function countRows(server, table) {
  const { count } = await server.context.db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirst();
  return count;
}
