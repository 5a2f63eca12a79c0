export async function pingDatabase(db) {
  await db.rows('SELECT 1');
}
