import express from 'express';

const BANK_PAGE = `<meta name="viewport" content="width=device-width">
  <form method="post" style="font: 18px system-ui; padding: 24px">
    <h1>Test bank</h1><p>Is this payment yours?</p>
    <button name="answer" value="yes">Approve</button> <button name="answer">Refuse</button>
  </form>`;

/** All that a phone needs of the panel: its simulated position, and the test bank. */
export function createPhoneRouter({ world, controls }) {
  const router = express.Router();

  router.get('/phone', (_request, response) => {
    response.set('Access-Control-Allow-Origin', '*').json(controls.phoneState());
  });

  router.get('/bank/:paymentId', (_request, response) => response.send(BANK_PAGE));
  router.post('/bank/:paymentId', express.urlencoded(), ({ params, body, hostname }, response) => {
    const back = new URL(world.gateway.answerBankCheck(params.paymentId, body.answer === 'yes'));
    response.redirect(Object.assign(back, { hostname }).href);
  });

  return router;
}
