import { DAY } from '@paddlehatch/rules';
import { createLogger } from '@paddlehatch/server/src/services/logger.js';
import { DEFAULT_TIMEOUTS } from '@paddlehatch/server/src/timeouts.js';

import { recreateMigratedDatabase, runScript, urlOf } from './harness/databases.js';
import { World } from './harness/World.js';
import { createControls } from './panel/controls.js';
import { startOtherRenter } from './panel/otherRenter.js';
import { startPanel } from './panel/panelServer.js';
import { findKeptData, keepForNextStart, resumeKeptData } from './sample/keptData.js';
import { addSampleData, HISTORY_DAYS } from './sample/sampleData.js';
import { addFirstDayExtras, startSampleDay } from './sample/sampleDay.js';
import { createRunningClock } from './standIns/clocks.js';
import { startMobileLink } from './standIns/mobileLink.js';
import { FakePaymentGateway } from './standIns/paymentGateway.js';

const STORES = {
  appStoreUrl: 'https://store.example/ios',
  playStoreUrl: 'https://store.example/android',
};

async function startAfresh(world, { database, startAt, settings }) {
  const databaseUrl = await recreateMigratedDatabase(database);
  await world.start({
    ...settings,
    databaseUrl,
    clock: createRunningClock(startAt - HISTORY_DAYS * DAY),
  });
  await addSampleData(world);
  world.otherRental = await startSampleDay(world);
  await addFirstDayExtras(world);
  await keepForNextStart(world);
}

async function carryOn(world, { database, startAt, settings, kept }) {
  const databaseUrl = urlOf(database);
  await runScript('migrate', [], databaseUrl);
  // Time that was skipped in the panel is never taken back.
  const clock = createRunningClock(Math.max(startAt, kept.stoppedAt));
  await world.start({ ...settings, databaseUrl, clock, tokenSecret: kept.tokenSecret });
  await resumeKeptData(world, kept);
  world.otherRental = await startSampleDay(world);
}

/** The server with its stand-ins, sample data and the panel. With no `address`, on loopback only. */
export async function startStage({ database, ports, address, isFresh, startAt = Date.now() }) {
  const origin = `http://${address ?? '127.0.0.1'}`;
  const settings = {
    publicUrl: `${origin}:${ports.api}`,
    gateway: new FakePaymentGateway(`${origin}:${ports.panel}/bank`),
    logger: createLogger({ level: 'warn' }),
    timeouts: { doorSettlesMs: 0 },
    apps: STORES,
  };

  const world = new World();
  const kept = isFresh ? null : await findKeptData(database);
  if (kept) await carryOn(world, { database, startAt, settings, kept });
  else await startAfresh(world, { database, startAt, settings });
  Object.assign(world.timeouts, DEFAULT_TIMEOUTS);
  world.server.jobs.start();

  const host = address ? '0.0.0.0' : '127.0.0.1';
  const link = await startMobileLink({ serverPort: world.server.port, port: ports.api, host });
  const otherRenter = startOtherRenter(world.otherRental);
  const controls = createControls({ world, link, otherRenter });
  const panel = await startPanel({ world, controls, ports, address });

  const stop = () => Promise.all([otherRenter, panel, link, world].map((part) => part.close()));
  return { world, link, ports, controls: controls.actions, stop };
}
