import { once } from 'node:events';
import http from 'node:http';

import { createAnnouncer } from './controllers/announcements.js';
import { createApi } from './createApi.js';
import { createJobs } from './jobs/jobs.js';
import { routeSockets } from './routes/socketRoutes.js';
import { createBriefCache } from './services/briefCache.js';
import { openDatabase } from './services/database.js';
import { createListener } from './services/listener.js';
import { createLiveHub } from './services/liveHub.js';
import { createRateLimits } from './services/rateLimits.js';
import { createRelays } from './services/relays/relays.js';
import { createTokens } from './services/tokens.js';
import { DEFAULT_TIMEOUTS } from './timeouts.js';

/** Production, development and tests differ only in what they hand in here. */
export function createServer({
  settings,
  gateway,
  mailer,
  clock,
  logger,
  timeouts = DEFAULT_TIMEOUTS,
}) {
  const db = openDatabase(settings.databaseUrl, logger);
  const listener = createListener({ databaseUrl: settings.databaseUrl, logger, timeouts });
  const tokens = createTokens(settings.tokenSecret);
  const hub = createLiveHub({ clock, logger });
  const relays = createRelays({ db, listener, clock, logger, timeouts });

  // The first argument of every controller.
  const context = {
    db,
    clock,
    logger,
    gateway,
    mailer,
    tokens,
    hub,
    relays,
    timeouts,
    spend: createRateLimits(db.pool, tokens),
    publicUrl: settings.publicUrl,
    cache: createBriefCache(clock),
  };

  const announcer = createAnnouncer(context);
  listener.on('changed', announcer.changed);
  listener.on('alert', announcer.alert);
  listener.on('revoked', ({ userId }) => hub.hangUpOn((session) => session.userId === userId));
  listener.on('disowned', ({ connectionId }) => relays.drop(connectionId));
  listener.on('resumed', () => hub.hangUpOn(() => true));

  const jobs = createJobs(context);
  const httpServer = http.createServer(createApi(context, settings));
  httpServer.on('upgrade', routeSockets(context));

  /** Gives the port, which is a free one when asked for 0. */
  async function listen(port, host) {
    await listener.listen();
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
    announcer.stop();
    await db.close();
  }

  return { context, jobs, listen, close };
}
