import express from 'express';
import helmet from 'helmet';

import { answerErrors } from './middleware/answerErrors.js';
import { identifyCaller, regionOf } from './middleware/identifyCaller.js';
import { logRequests } from './middleware/logRequests.js';
import { routes } from './routes/index.js';
import { readInput } from './utils/readInput.js';
import { Refusal } from './utils/Refusal.js';

const MAX_BODY_BYTES = 100_000;

function sendJson(response, result) {
  if (result === undefined) response.status(204).end();
  else response.json(result);
}

function callController(context, { input, inputIn, controller, send = sendJson }) {
  return async (request, response) => {
    const { caller, method, params } = request;
    const schema = inputIn?.(regionOf(request)) ?? input;
    const sent = method === 'GET' ? request.query : request.body;
    const values = schema && readInput(schema, { ...sent, ...params });
    send(response, await controller(context, values, caller), caller);
  };
}

/** Mounts the table of routes on Express. */
export function createApi(context, { trustProxy = 'loopback' }) {
  const api = express().set('trust proxy', trustProxy).disable('etag').disable('x-powered-by');
  api.use(
    logRequests(context.logger),
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      // Phones correct their own clocks by this.
      response.setHeader('Server-Time', context.clock.now().toISOString());
      next();
    },
  );

  for (const [name, route] of Object.entries(routes)) {
    const [method, path] = name.split(' ');
    const steps = [
      !path.startsWith('/api/') && helmet(),
      identifyCaller(context, route.access),
      method !== 'GET' && express.json({ limit: route.maxBodyBytes ?? MAX_BODY_BYTES }),
      callController(context, route),
    ];
    api[method.toLowerCase()](path, steps.filter(Boolean));
  }

  api.use((_request, _response, next) => next(new Refusal('not_found')));
  api.use(answerErrors(context.logger));
  return api;
}
