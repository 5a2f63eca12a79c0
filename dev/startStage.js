import { createLogger } from '@paddlehatch/server/src/services/logger.js';
import { DEFAULT_TIMEOUTS } from '@paddlehatch/server/src/timeouts.js';

import { recreateMigratedDatabase } from './harness/databases.js';
import { World } from './harness/World.js';
import { createControls } from './panel/controls.js';
import { startOtherRenter } from './panel/otherRenter.js';
import { startPanel } from './panel/panelServer.js';
import { addSampleData } from './sampleData.js';
import { createRunningClock } from './standIns/clocks.js';
import { startMobileLink } from './standIns/mobileLink.js';
import { FakePaymentGateway } from './standIns/paymentGateway.js';

/** The server with its stand-ins, sample data and the panel. With no `address`, on loopback only. */
export async function startStage({ database, ports, address, startAt }) {
  const host = address ? '0.0.0.0' : '127.0.0.1';
  const origin = `http://${address ?? '127.0.0.1'}`;
  const world = new World();
  await world.start({
    databaseUrl: await recreateMigratedDatabase(database),
    clock: createRunningClock(startAt),
    publicUrl: `${origin}:${ports.api}`,
    gateway: new FakePaymentGateway(`${origin}:${ports.panel}/bank`),
    logger: createLogger({ level: 'warn' }),
    timeouts: { doorSettlesMs: 0 },
    apps: {
      appStoreUrl: 'https://store.example/ios',
      playStoreUrl: 'https://store.example/android',
    },
  });
  await addSampleData(world);
  Object.assign(world.timeouts, DEFAULT_TIMEOUTS);
  world.server.jobs.start();

  const link = await startMobileLink({ serverPort: world.server.port, port: ports.api, host });
  const otherRenter = startOtherRenter(world.otherRental);
  const controls = createControls({ world, link, otherRenter });
  const panel = await startPanel({ world, controls, ports, address });

  const stop = () => Promise.all([otherRenter, panel, link, world].map((part) => part.close()));
  return { world, link, ports, controls: controls.actions, stop };
}
