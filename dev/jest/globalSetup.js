import { recreateMigratedDatabase } from '../harness/databases.js';

/** Migrates once. Each test file then gets its own copy of this database. */
export default async function createTemplate() {
  process.env.TEMPLATE_DATABASE = `paddlehatch_test_${process.pid}_`;
  await recreateMigratedDatabase(process.env.TEMPLATE_DATABASE);
}
