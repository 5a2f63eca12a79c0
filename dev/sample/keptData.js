// What the stand-ins need in order to carry on from an earlier start.
import { grantOperatorRole } from '@paddlehatch/server/src/domain/accounts.js';
import { hashRelaySecret } from '@paddlehatch/server/src/domain/locker/setup.js';
import { findLockerBySecret } from '@paddlehatch/server/src/models/lockerRelays.js';

import { databaseExists, runSql, urlOf } from '../harness/databases.js';
import { connectRelay, withLockerCalls } from '../harness/fleet.js';
import { signInAs, withOperatorCalls } from '../harness/people.js';
import { TEST_CARDS } from '../standIns/paymentGateway.js';

export async function keepForNextStart({ db, settings, lockers }) {
  const kept = {
    tokenSecret: settings.tokenSecret,
    relayUrls: Object.fromEntries(lockers.map(({ id, relayUrl }) => [id, relayUrl])),
  };
  await db.rows('CREATE TABLE dev_stage (kept json NOT NULL)');
  await db.rows('INSERT INTO dev_stage VALUES ($1)', [kept]);
}

/** Returns `{tokenSecret, relayUrls, stoppedAt}`, or null if there was no earlier start. */
export async function findKeptData(database) {
  if (!(await databaseExists(database))) return null;
  const tables = await runSql(
    urlOf(database),
    `SELECT FROM pg_tables WHERE tablename = 'dev_stage'`,
  );
  if (tables.rowCount === 0) return null;

  const { rows } = await runSql(urlOf(database), 'SELECT kept, at FROM dev_stage, heartbeat');
  return { ...rows[0].kept, stoppedAt: rows[0].at };
}

export async function resumeKeptData(world, { relayUrls }) {
  await grantOperatorRole(world.db, 'olga@example.com');
  world.operator = withOperatorCalls(await signInAs(world, 'olga@example.com'));
  await remindGateway(world);

  // The last start may have ended without saying that its relays had gone.
  await world.db.rows('UPDATE lockers SET online_since = NULL, connection_id = NULL');
  world.lockers = [];
  for (const [id, relayUrl] of Object.entries(relayUrls)) {
    const stored = await world.operator.get(`/lockers/${id}`);
    if (stored.retired) continue;
    const locker = withLockerCalls(
      world,
      stored,
      connectRelay(world, await workingAddress(world, { id, relayUrl })),
    );
    await locker.waitFor({ online: true, doorClosed: true });
    world.lockers.push(locker);
  }
}

/** The address may have been replaced in the app. */
async function workingAddress(world, { id, relayUrl }) {
  const secret = relayUrl.split('/').at(-1);
  if (await findLockerBySecret(world.db, hashRelaySecret(secret))) return relayUrl;
  const replacement = await world.operator.post(`/lockers/${id}/relay-url`);
  return replacement.relayUrl;
}

/** The gateway lives in memory, and could otherwise refund nothing and would know no saved card. */
async function remindGateway({ db, gateway }) {
  for (const payment of await db.rows(
    `SELECT id AS payment_id, amount_cents, status FROM payments WHERE status = 'paid'`,
  )) {
    gateway.payments.set(payment.paymentId, payment);
  }
  for (const { gatewayId, userId, last4 } of await db.rows('SELECT * FROM saved_cards')) {
    const number = Object.values(TEST_CARDS).find((known) => known.endsWith(last4)) ?? last4;
    gateway.cards.set(gatewayId, { number, payerId: userId });
  }
}
