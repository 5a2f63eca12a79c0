/** Every row of every table, as one text to search. */
export async function everythingStored(db) {
  const tables = await db.rows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const rows = await Promise.all(tables.map((table) => db.rows(`TABLE ${table.tablename}`)));
  return JSON.stringify(rows);
}
