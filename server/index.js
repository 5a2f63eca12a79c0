import { createServer } from './src/createServer.js';
import { systemClock } from './src/services/clock.js';
import { batchedOutput, createLogger } from './src/services/logger.js';
import { createMailer } from './src/services/mailer.js';
import { PaymentGateway } from './src/services/PaymentGateway.js';
import { readSettings } from './src/settings.js';

// Work that is cut off after this is picked up from the database by the next process.
const STOP_WITHIN_MS = 25_000;

const { settings, problems } = readSettings(process.env);
if (problems) {
  console.error(['Paddlehatch cannot start:', ...problems].join('\n  '));
  process.exit(1);
}

const logger = createLogger({ destination: batchedOutput() });
const server = createServer({
  settings,
  gateway: new PaymentGateway(settings.payments),
  mailer: createMailer(settings.mail),
  clock: systemClock,
  logger,
});

try {
  const port = await server.listen(settings.port, settings.host);
  server.jobs.start();
  logger.info({ port }, 'listening');
} catch (err) {
  logger.fatal({ err }, 'cannot start');
  process.exit(1);
}

await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
await server.close();
logger.info('stopped');
