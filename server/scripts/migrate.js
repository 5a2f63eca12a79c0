import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { runCommand } from './runCommand.js';

await runCommand({ usage: 'migrate', argumentCount: 0 }, async ({ db }) => {
  const dbClient = await db.pool.connect();
  const applied = await runner({
    dbClient,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    log: () => {},
  });
  dbClient.release();
  return `The database is up to date. Migrations applied: ${applied.length}.`;
});
