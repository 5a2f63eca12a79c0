import {
  identifyRelay,
  recordDoor,
  recordRelayGone,
  recordSettings,
} from '../controllers/relayReports.js';
import { holderOfToken } from '../controllers/signIn.js';
import { bearerToken } from '../middleware/identifyCaller.js';
import { Refusal } from '../utils/Refusal.js';

async function admitPhone(context, upgrade, query) {
  // Phones send a header. Browsers cannot, so SignalR puts their token in the query.
  const token = bearerToken(upgrade.request) ?? query.get('access_token');
  const { id: userId, expiresAt } = await holderOfToken(context, token);
  context.hub.accept(upgrade, { userId, expiresAt });
}

async function admitRelay(context, upgrade, secret) {
  const identity = await identifyRelay(context, secret);
  context.relays.accept(upgrade, (connectionId) => {
    const relay = { ...identity, connectionId };
    return {
      settings: (unsafeSettings) => recordSettings(context, relay, unsafeSettings),
      door: (doorClosed) => recordDoor(context, relay, doorClosed),
      gone: () => recordRelayGone(context, relay),
    };
  });
}

/** Handles HTTP upgrades: phones at /live, and relays at /relay/SECRET. */
export function routeSockets(context) {
  return async (request, tcp, head) => {
    tcp.on('error', hangUp);
    try {
      const { pathname, searchParams } = new URL(request.url, context.publicUrl);
      const secret = /^\/relay\/([\w-]+)$/.exec(pathname)?.[1];
      if (pathname === '/live') await admitPhone(context, { request, tcp, head }, searchParams);
      else await admitRelay(context, { request, tcp, head }, secret ?? '');
    } catch (err) {
      const isRefused = err instanceof Refusal;
      if (!isRefused) context.logger.error({ err }, 'socket not admitted');
      const status = isRefused ? '401 Unauthorized' : '503 Service Unavailable';
      tcp.once('finish', hangUp).end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`);
    }
  };
}

// Not a closure, which would keep each socket's request in memory.
function hangUp() {
  this.destroy();
}
