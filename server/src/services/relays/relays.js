import { randomUUID } from 'node:crypto';

import { WebSocketServer } from 'ws';

import { publishMessage } from '../../models/messages.js';
import { dropSilentSockets } from '../sockets.js';
import { talkToRelay } from './relayConnection.js';

const MAX_FRAME_BYTES = 64 * 1024;

/** The relays that have dialled this process, and the way to those that dialled another. */
export function createRelays({ db, listener, clock, logger, timeouts }) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const connections = new Map();
  const awaitedAnswers = new Map();
  const stopPinging = dropSilentSockets(sockets, (socket) => socket.ping());

  listener.on('unlock', async ({ commandId, connectionId, unlockId, expiresAt }) => {
    const connection = connections.get(connectionId);
    if (!connection || clock.now() > expiresAt) return;
    const isReleased = await connection.unlock(unlockId);
    await publishMessage(db, 'unlocked', { commandId, isReleased });
  });
  listener.on('disowned', ({ connectionId }) => connections.get(connectionId)?.drop());
  listener.on('unlocked', ({ commandId, isReleased }) => {
    awaitedAnswers.get(commandId)?.(isReleased);
  });

  /** Whether the lock behind this connection was released within 5 s. */
  function unlock({ connectionId, unlockId }) {
    const connection = connections.get(connectionId);
    return connection ? connection.unlock(unlockId) : askOtherProcesses({ connectionId, unlockId });
  }

  async function askOtherProcesses({ connectionId, unlockId }) {
    const commandId = randomUUID();
    const answer = new Promise((resolve) => awaitedAnswers.set(commandId, resolve));
    const timer = setTimeout(awaitedAnswers.get(commandId), timeouts.relayAnswerMs, false);
    try {
      const expiresAt = clock.now().getTime() + timeouts.relayAnswerMs;
      await publishMessage(db, 'unlock', { commandId, connectionId, unlockId, expiresAt });
      return await answer;
    } finally {
      clearTimeout(timer);
      awaitedAnswers.delete(commandId);
    }
  }

  function accept({ request, tcp, head }, connectionId, handlers) {
    sockets.handleUpgrade(request, tcp, head, (socket) => {
      const connection = talkToRelay({ socket, tcp, handlers, logger, timeouts });
      connections.set(connectionId, connection);
      connection.finished.then(() => connections.delete(connectionId));
      sockets.emit('connection', socket);
    });
  }

  async function close() {
    stopPinging();
    sockets.close();
    await Promise.all([...connections.values()].map((connection) => connection.close()));
  }

  return {
    accept,
    unlock,
    connectionIds: () => [...connections.keys()],
    close,
  };
}
