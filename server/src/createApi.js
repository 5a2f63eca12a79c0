import express from 'express';
import helmet from 'helmet';

import { answerErrors } from './middleware/answerErrors.js';
import { logRequests } from './middleware/logRequests.js';
import { ROUTERS } from './routes/index.js';
import { Refusal } from './utils/Refusal.js';

export function createApi(context, { trustProxy = 'loopback' }) {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(logRequests(context.logger));
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use((req, res, next) => {
    req.context = context;
    res.setHeader('Cache-Control', 'no-store');
    // Phones correct their own clocks by this.
    res.setHeader('Server-Time', context.clock.now().toISOString());
    next();
  });

  for (const [path, router] of ROUTERS) app.use(path, router);

  app.use((_req, _res, next) => next(new Refusal('not_found')));
  app.use(answerErrors);
  return app;
}
