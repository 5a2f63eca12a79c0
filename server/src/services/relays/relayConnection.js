import { EventEmitter } from 'node:events';

import { unsafeSettings } from './unsafeSettings.js';

const PULSE_SECONDS = 2;

/**
 * Speaks Shelly's JSON-RPC with one relay. `handlers.onSettings` and `handlers.onDoor` are called one at
 * a time, in the order in which things happened.
 */
export function talkToRelay({ socket, tcp, handlers, logger, timeouts }) {
  const heard = new EventEmitter();
  let lastCallId = 0;
  let handling = Promise.resolve();
  let pulseUnderWay = null;
  let openedFor = null;

  function inTurn(step) {
    handling = handling.then(step).catch((err) => {
      // The relay dials again and sends its whole state, which makes up for what was missed.
      logger.warn({ err }, 'relay dropped');
      socket.terminate();
    });
  }

  /** Resolves with the reply, or with a frame heard as `orEvent`, or with null after 5 s. */
  function call(method, params, orEvent) {
    const id = ++lastCallId;
    const events = [`reply ${id}`, 'closed', orEvent].filter(Boolean);
    return new Promise((resolve) => {
      const timer = setTimeout(finish, timeouts.unlockMs);
      function finish(frame = null) {
        clearTimeout(timer);
        events.forEach((event) => heard.off(event, finish));
        resolve(frame);
      }
      events.forEach((event) => heard.on(event, finish));
      socket.send(JSON.stringify({ id, src: 'paddlehatch', method, params }));
    });
  }

  async function checkSettings() {
    const reply = await call('Shelly.GetConfig');
    if (!reply) throw new Error('The relay did not show its settings');
    await handlers.onSettings(unsafeSettings(reply.result));
  }

  function readStatus(frame) {
    const { 'input:0': input, sys } = frame.params ?? {};
    if (frame.method === 'NotifyStatus' && sys?.cfg_rev !== undefined) inTurn(checkSettings);
    if (frame.method === 'NotifyStatus' && input?.state === undefined) return;

    const doorClosed = typeof input?.state === 'boolean' ? input.state : null;
    inTurn(() => handlers.onDoor(doorClosed));
    if (doorClosed === false) heard.emit('door opened', frame);
  }

  function readFrame(data) {
    const frame = parseFrame(data);
    if (['NotifyStatus', 'NotifyFullStatus'].includes(frame?.method)) readStatus(frame);
    else if (Number.isInteger(frame?.id)) heard.emit(`reply ${frame.id}`, frame);
  }

  async function pulse() {
    const params = { id: 0, on: true, toggle_after: PULSE_SECONDS };
    const answer = call('Switch.Set', params, 'door opened');
    let isDelivered = false;
    socket.once('pong', () => (isDelivered = true));
    socket.ping();

    const frame = await answer;
    // With no pong the command is still in our send buffer. A reset discards it, where TCP
    // would deliver it minutes later and open a locker that nobody stands at.
    if (!frame && !isDelivered && !tcp.destroyed) tcp.resetAndDestroy();
    return Boolean(frame) && !frame.error;
  }

  /** Whether the lock was released. Taps that overlap, or share `onceFor`, share one pulse. */
  async function unlock(onceFor) {
    if (onceFor && onceFor === openedFor) return true;
    pulseUnderWay ??= pulse().finally(() => (pulseUnderWay = null));
    const isReleased = await pulseUnderWay;
    if (isReleased) openedFor = onceFor;
    return isReleased;
  }

  socket.on('message', readFrame);
  socket.on('error', (err) => logger.warn({ err }, 'relay socket failed'));
  inTurn(checkSettings);

  const finished = new Promise((resolve) => {
    socket.on('close', () => {
      heard.emit('closed');
      inTurn(handlers.onGone);
      resolve(handling);
    });
  });

  return { unlock, finished, drop: () => socket.terminate() };
}

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}
