import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { LOGINS } from '../sample/sampleData.js';
import { TEST_CARDS } from '../standIns/paymentGateway.js';
import { createPhoneRouter } from './phoneRouter.js';

function createPanel({ world, controls, ports }) {
  const panel = express();
  panel.use(express.static(path.join(fileURLToPath(import.meta.url), '../page')));
  panel.use(express.json());
  panel.use(createPhoneRouter({ world, controls }));

  panel.get('/setup', (_request, response) => {
    const lockers = world.lockers.map(({ id, name, code }) => [`${name} · ${code}`, id]);
    response.json({ ports, logins: LOGINS, cards: TEST_CARDS, lockers });
  });
  panel.get('/state', async (_request, response) => {
    const mails = world.inbox.mails.slice(-4).reverse();
    response.json({ values: await controls.currentValues(), mails });
  });
  panel.post('/actions/:name', async ({ params, body }, response) => {
    await controls.actions[params.name](body.value);
    response.end();
  });

  panel.use((error, _request, response, _next) =>
    response.status(409).type('text').send(error.message),
  );

  return panel;
}

/** The panel shows sign-in codes, so only the phone's part is served on the network's `address`. */
export async function startPanel({ world, controls, ports, address }) {
  const servers = [createPanel({ world, controls, ports }).listen(ports.panel, '127.0.0.1')];
  if (address) {
    servers.push(
      express().use(createPhoneRouter({ world, controls })).listen(ports.panel, address),
    );
  }
  await Promise.all(servers.map((server) => once(server, 'listening')));
  return { close: () => servers.forEach((server) => server.close().closeAllConnections()) };
}
