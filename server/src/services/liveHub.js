import { WebSocketServer } from 'ws';

import { Refusal } from '../utils/Refusal.js';
import { dropIfNotReading, dropSilentSockets } from './sockets.js';

const RECORD_END = '\x1e';
const MESSAGE_TYPES = { invocation: 1, ping: 6, close: 7 };
const MAX_FRAME_BYTES = 4096;
const MAX_SOCKETS_PER_USER = 20;

const encode = (record) => Buffer.from(JSON.stringify(record) + RECORD_END);
function write(socket, frame) {
  dropIfNotReading(socket);
  socket.send(frame, { binary: false });
}

/** The server half of SignalR's JSON protocol, one way: phones listen and invoke nothing. */
export function createLiveHub({ clock, logger }) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const sessions = new WeakMap();
  const listenersByUser = new Map();
  // These include sockets that have yet to shake hands.
  const socketCounts = new Map();

  const ping = encode({ type: MESSAGE_TYPES.ping });
  const stopPinging = dropSilentSockets(sockets, (socket) => {
    const { userId, expiresAt } = sessions.get(socket);
    if (expiresAt <= clock.now()) hangUp(socket);
    else if (listenersByUser.get(userId)?.has(socket)) write(socket, ping);
  });

  function hangUp(socket) {
    write(socket, encode({ type: MESSAGE_TYPES.close, allowReconnect: true }));
    socket.close();
  }

  function shakeHands(socket, data) {
    if (!/"protocol"\s*:\s*"json"/.test(data)) {
      write(socket, encode({ error: 'Only the JSON protocol is spoken here.' }));
      socket.close();
      return;
    }
    const { userId } = sessions.get(socket);
    const listeners = listenersByUser.get(userId) ?? new Set();
    listenersByUser.set(userId, listeners.add(socket));
    socket.on('close', () => {
      listeners.delete(socket);
      if (listeners.size === 0) listenersByUser.delete(userId);
    });
    write(socket, encode({}));
  }

  const logFailure = (err) => logger.warn({ err }, 'live socket failed');

  function accept({ request, tcp, head }, session) {
    if (socketCounts.get(session.userId) >= MAX_SOCKETS_PER_USER) {
      throw new Refusal('too_many_requests');
    }
    sockets.handleUpgrade(request, tcp, head, (socket) => greet(socket, session));
  }

  function countSockets(userId, change) {
    const count = (socketCounts.get(userId) ?? 0) + change;
    if (count === 0) socketCounts.delete(userId);
    else socketCounts.set(userId, count);
  }

  function greet(socket, session) {
    sessions.set(socket, session);
    countSockets(session.userId, +1);
    socket.on('close', () => countSockets(session.userId, -1));
    socket.on('error', logFailure);
    socket.once('message', (data) => shakeHands(socket, data));
    sockets.emit('connection', socket);
  }

  function send(listenerSets, target, payload) {
    const frame = encode({ type: MESSAGE_TYPES.invocation, target, arguments: [payload] });
    for (const listeners of listenerSets) listeners?.forEach((socket) => write(socket, frame));
  }

  return {
    accept,
    isConnected: (userId) => listenersByUser.has(userId),
    sendToAll: (target, payload) => send(listenersByUser.values(), target, payload),

    sendTo(userIds, target, payload) {
      const listenerSets = userIds.map((userId) => listenersByUser.get(userId));
      send(listenerSets, target, payload);
    },

    /** Those phones dial again, which has them show their token and refetch. */
    hangUpOn(matches) {
      for (const socket of sockets.clients) if (matches(sessions.get(socket))) hangUp(socket);
    },

    close() {
      stopPinging();
      sockets.close();
      sockets.clients.forEach((socket) => socket.terminate());
    },
  };
}
