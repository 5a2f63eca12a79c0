import { once } from 'node:events';
import http from 'node:http';

import { SECOND } from '@paddlehatch/rules';

import { createApi } from './createApi.js';
import { createJobs } from './jobs/index.js';
import { routeSockets } from './routes/sockets.js';
import { createBriefCache } from './services/briefCache.js';
import { openDatabase } from './services/database.js';
import { createListener } from './services/listener.js';
import { createLiveHub } from './services/liveHub.js';
import { createRateLimits } from './services/rateLimits.js';
import { createRelays } from './services/relays/relays.js';
import { createTokens } from './services/tokens.js';
import { DEFAULT_TIMEOUTS } from './timeouts.js';
import { startLiveEvents } from './workflows/liveEvents.js';
import { createMapCache } from './workflows/mapCache.js';

/**
 * What controllers find as `req.context`, and what workflows and jobs take first.
 *
 * @typedef {object} Context
 * @property {ReturnType<typeof openDatabase>} db
 * @property {{now: () => Date}} clock
 * @property {typeof DEFAULT_TIMEOUTS} timeouts
 * @property {import('pino').Logger} logger
 * @property {import('./services/PaymentGateway.js').PaymentGateway} gateway
 * @property {{send: (mail: object) => Promise<void>}} mailer
 * @property {ReturnType<typeof createTokens>} tokens
 * @property {ReturnType<typeof createListener>} listener Hears the other server processes
 * @property {ReturnType<typeof createLiveHub>} hub The phones that are connected to this one
 * @property {ReturnType<typeof createRelays>} relays
 * @property {ReturnType<typeof createRateLimits>} rateLimits
 * @property {ReturnType<typeof createBriefCache>} cache
 * @property {ReturnType<typeof createMapCache>} mapCache
 * @property {ReturnType<typeof startLiveEvents>} liveEvents
 * @property {string} publicUrl
 * @property {object} apps Where the apps can be had, and what the phones know them by
 */

/** Production, development and tests differ only in what they hand in here. */
export function createServer({
  settings,
  gateway,
  mailer,
  clock,
  logger,
  timeouts = DEFAULT_TIMEOUTS,
}) {
  const { databaseUrl, tokenSecret, publicUrl, apps = {} } = settings;
  const db = openDatabase({ databaseUrl, logger, timeouts });
  const listener = createListener({ databaseUrl, logger, timeouts });
  const tokens = createTokens(tokenSecret);
  const hub = createLiveHub({ clock, logger });
  const relays = createRelays({ db, listener, clock, logger, timeouts });
  const rateLimits = createRateLimits(db.pool, tokens);
  const cache = createBriefCache(clock);

  /** @type {Context} */
  const context = {
    db,
    clock,
    timeouts,
    logger,
    gateway,
    mailer,
    tokens,
    listener,
    hub,
    relays,
    rateLimits,
    cache,
    mapCache: createMapCache({ db, clock }),
    publicUrl,
    apps,
  };

  context.liveEvents = startLiveEvents(context);
  const jobs = createJobs(context);
  const httpServer = http.createServer(createApi(context, settings));
  // Longer than a proxy's two minutes, or it may send a request on a connection that we are closing.
  httpServer.keepAliveTimeout = 130 * SECOND;
  httpServer.on('upgrade', routeSockets(context));

  /** Gives the port, which is a free one when asked for 0. */
  async function listen(port, host) {
    await listener.listen();
    await jobs.recordHeartbeat();
    await once(httpServer.listen(port, host), 'listening');
    return httpServer.address().port;
  }

  /** Takes no new work, and lets the requests and jobs that are under way finish. */
  async function close() {
    const drained = new Promise((resolve) => httpServer.close(resolve));
    httpServer.keepAliveTimeout = 1;
    hub.close();
    await Promise.all([relays.close(), jobs.stop(), drained]);
    await listener.close();
    context.liveEvents.stop();
    await db.close();
  }

  return { context, jobs, listen, close };
}
