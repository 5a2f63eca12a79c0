import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { LOGINS } from '../sampleData.js';
import { TEST_CARDS } from '../standIns/paymentGateway.js';

const BANK_PAGE = `<meta name="viewport" content="width=device-width">
  <form method="post" style="font: 18px system-ui; padding: 24px">
    <h1>Test bank</h1><p>Is this payment yours?</p>
    <button name="answer" value="yes">Approve</button> <button name="answer">Refuse</button>
  </form>`;

export async function startPanel({ world, controls, ports, host }) {
  const panel = express();
  panel.use(express.static(fileURLToPath(new URL('page', import.meta.url))));
  panel.use(express.json(), express.urlencoded());

  panel.get('/phone', (_request, response) => {
    response.set('Access-Control-Allow-Origin', '*').json(controls.phoneState());
  });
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

  panel.get('/bank/:paymentId', (_request, response) => response.send(BANK_PAGE));
  panel.post('/bank/:paymentId', ({ params, body, hostname }, response) => {
    const back = new URL(world.gateway.answerBankCheck(params.paymentId, body.answer === 'yes'));
    response.redirect(Object.assign(back, { hostname }).href);
  });

  panel.use((error, _request, response, _next) =>
    response.status(409).type('text').send(error.message),
  );

  const server = panel.listen(ports.panel, host);
  await once(server, 'listening');
  return { close: () => server.close().closeAllConnections() };
}
