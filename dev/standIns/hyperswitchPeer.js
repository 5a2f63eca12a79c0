import { once } from 'node:events';

import express from 'express';

import { CUSTOMER_ROUTES } from './hyperswitch/customers.js';
import { finishBankCheck, PAYMENT_ROUTES } from './hyperswitch/payments.js';
import { REFUND_ROUTES } from './hyperswitch/refunds.js';
import { PeerRefusal } from './hyperswitch/refusal.js';

const ROUTES = { ...PAYMENT_ROUTES, ...REFUND_ROUTES, ...CUSTOMER_ROUTES };

/** Answers over HTTP as a reading of Hyperswitch's source says that it does. It is no Hyperswitch. */
export async function startHyperswitchPeer() {
  const peer = {
    apiKey: 'key-for-tests',
    payments: new Map(),
    refunds: new Map(),
    customers: new Map(),
    cards: new Map(),
    cardTokens: new Map(),
    cardsToSave: new Map(),
    /** The payments for which the processor has taken money, whatever their status reads. */
    takenIds: new Set(),
    requests: [],
    refundStatus: 'succeeded',
    hasVault: true,
    nextAction: null,
    /** Requests whose path matches take effect, and are never answered. */
    silentOn: null,
    /** Replace it to hold a request up before it takes effect, or to throw a PeerRefusal. */
    beforeRequest() {},
    answerBankCheck: (paymentId, isApproved) => finishBankCheck(peer, { paymentId, isApproved }),
  };

  async function answer(request, handle) {
    try {
      await peer.beforeRequest(request);
      peer.requests.push({ path: request.path, body: request.body });
      if (request.get('api-key') !== peer.apiKey) throw new PeerRefusal(401, 'IR_01');
      return { status: 200, body: handle(peer, { id: request.params.id, body: request.body }) };
    } catch (error) {
      if (!(error instanceof PeerRefusal)) throw error;
      return {
        status: error.status,
        body: { error: { type: 'invalid_request', code: error.code } },
      };
    }
  }

  const api = express().use(express.json());
  for (const [name, handle] of Object.entries(ROUTES)) {
    const [method, path] = name.split(' ');
    api[method](path, async (request, response) => {
      const { status, body } = await answer(request, handle);
      if (!peer.silentOn?.test(request.path)) response.status(status).json(body);
    });
  }

  const server = api.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(peer, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
