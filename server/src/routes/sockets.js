import { randomUUID } from 'node:crypto';

import { bearerToken } from '../middleware/auth.js';
import { Refusal } from '../utils/Refusal.js';
import {
  handleDoorState,
  handleRelayGone,
  handleRelaySettings,
  identifyRelay,
} from '../workflows/relayEvents.js';
import { authenticate } from '../workflows/sessions.js';

async function admitPhone(context, upgrade, query) {
  // Phones send a header. Browsers cannot, so SignalR puts their token in the query.
  const token = bearerToken(upgrade.request) ?? query.get('access_token');
  const { id: userId, expiresAt } = await authenticate(context, token);
  context.hub.accept(upgrade, { userId, expiresAt });
}

async function admitRelay(context, upgrade, secret) {
  const identity = await identifyRelay(context, secret);
  const relay = { ...identity, connectionId: randomUUID() };
  context.relays.accept(upgrade, relay.connectionId, {
    onSettings: (unsafeSettings) => handleRelaySettings(context, relay, unsafeSettings),
    onDoor: (state) => handleDoorState(context, relay, state),
    onGone: () => handleRelayGone(context, relay),
  });
}

function statusFor(error) {
  if (!(error instanceof Refusal)) return '503 Service Unavailable';
  return error.code === 'too_many_requests' ? '429 Too Many Requests' : '401 Unauthorized';
}

/** Handles HTTP upgrades: phones at /live, and relays at /relay/SECRET. */
export function routeSockets(context) {
  return async (request, tcp, head) => {
    tcp.on('error', () => tcp.destroy());
    try {
      const { pathname, searchParams } = new URL(request.url, context.publicUrl);
      const secret = /^\/relay\/([\w-]+)$/.exec(pathname)?.[1];
      if (pathname === '/live') await admitPhone(context, { request, tcp, head }, searchParams);
      else await admitRelay(context, { request, tcp, head }, secret ?? '');
    } catch (err) {
      if (!(err instanceof Refusal)) context.logger.error({ err }, 'socket not admitted');
      tcp.end(`HTTP/1.1 ${statusFor(err)}\r\nConnection: close\r\n\r\n`, () => tcp.destroy());
    }
  };
}
