import { randomUUID } from 'node:crypto';

import { createServer } from '@paddlehatch/server/src/createServer.js';
import { createLogger } from '@paddlehatch/server/src/services/logger.js';
import { createMailer } from '@paddlehatch/server/src/services/mailer.js';
import { DEFAULT_TIMEOUTS } from '@paddlehatch/server/src/timeouts.js';

import { createRunningClock } from '../standIns/clocks.js';
import { startMailInbox } from '../standIns/mailInbox.js';
import { FakePaymentGateway } from '../standIns/paymentGateway.js';

/** The real server on a migrated database, with stand-ins for everything around it. */
export class World {
  async start({
    databaseUrl,
    clock = createRunningClock(),
    gateway = new FakePaymentGateway(),
    publicUrl = 'https://paddlehatch.example',
    tokenSecret = randomUUID(),
    apps = {},
    timeouts,
    logger,
  }) {
    this.servers = [];
    this.relays = [];
    this.logLines = [];
    this.renterCount = 0;

    this.settings = { databaseUrl, publicUrl, tokenSecret, apps };
    this.timeouts = { ...DEFAULT_TIMEOUTS, ...timeouts };
    this.clock = clock;
    this.gateway = gateway;
    this.inbox = await startMailInbox();
    this.logger =
      logger ?? createLogger({ destination: { write: (line) => this.logLines.push(line) } });
    this.server = await this.addServer();
  }

  /** Starts another server on the same database. */
  async addServer(port = 0) {
    const { settings, gateway, clock, logger, timeouts } = this;
    const mailer = createMailer({ smtpUrl: this.inbox.url, from: 'hello@paddlehatch.example' });
    const server = createServer({ settings, gateway, mailer, clock, logger, timeouts });
    server.port = await server.listen(port, '127.0.0.1');
    server.url = `http://127.0.0.1:${server.port}`;
    this.servers.push(server);
    return server;
  }

  async restartServer(whileStopped) {
    await this.servers.shift().close();
    await whileStopped?.();
    this.server = await this.addServer(this.server.port);
  }

  async close() {
    for (const relay of this.relays) relay.unplug();
    await Promise.all(this.servers.map((server) => server.close()));
    await this.inbox.close();
  }

  get db() {
    return this.server.context.db;
  }

  /** A job logs a row's failure and goes on. A test should not miss it, so this throws it. */
  async runJobs() {
    const linesBefore = this.logLines.length;
    await this.server.jobs.runOnce();
    const failure = this.logLines.slice(linesBefore).find((line) => line.includes('job failed'));
    if (failure) throw new Error(failure);
  }

  advanceTimeAndRunJobs(milliseconds) {
    this.clock.advance(milliseconds);
    return this.runJobs();
  }
}
