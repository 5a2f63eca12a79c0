import { createRequire } from 'node:module';

import { createLogger } from '../server/src/services/logger.js';
import { recreateMigratedDatabase } from './harness/databases.js';
import { freePort } from './harness/serverProcess.js';
import { World } from './harness/World.js';
import { startMetro } from './metro.js';
import { createControls } from './panel/controls.js';
import { startPanel } from './panel/panelServer.js';
import { addSampleData } from './sampleData.js';
import { createRunningClock } from './standIns/clocks.js';
import { startMobileLink } from './standIns/mobileLink.js';
import { FakePaymentGateway } from './standIns/paymentGateway.js';

export const ports = createRequire(import.meta.url)('./app/ports.json');

/** The server with its stand-ins, the panel and the bundler. With no `address`, on loopback only. */
export async function startEverything({ address, startAt }) {
  // Before the database is made afresh, which would pull it from under a copy that is running.
  for (const port of Object.values(ports)) await freePort(port);

  const host = address ? '0.0.0.0' : '127.0.0.1';
  const origin = `http://${address ?? '127.0.0.1'}`;
  const world = new World();
  await world.start({
    databaseUrl: await recreateMigratedDatabase('paddlehatch_dev'),
    clock: createRunningClock(startAt),
    publicUrl: `${origin}:${ports.api}`,
    gateway: new FakePaymentGateway(`${origin}:${ports.panel}/bank`),
    logger: createLogger({ level: 'warn' }),
  });
  await addSampleData(world);
  world.server.jobs.start();

  const link = await startMobileLink({ serverPort: world.server.port, port: ports.api, host });
  const controls = createControls({ world, link });
  const panel = await startPanel({ world, controls, ports, host });
  const metro = await startMetro({ port: ports.metro, address });

  const stop = () => Promise.all([metro, panel, link, world].map((part) => part.close()));
  return { world, link, controls: controls.actions, stop };
}
