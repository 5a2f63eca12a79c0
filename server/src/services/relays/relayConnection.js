import { EventEmitter } from 'node:events';

import { unsafeSettings } from './unsafeSettings.js';

const PULSE_SECONDS = 2;

/**
 * Speaks Shelly's JSON-RPC with one relay. Its `handlers` are called one at a time, in the order
 * in which things happened.
 */
export function talkToRelay({ socket, tcp, handlers, logger, timeouts }) {
  const heard = new EventEmitter();
  let lastCallId = 0;
  let handling = Promise.resolve();
  let isFirstState = true;
  let shutTimer = null;
  let pulseUnderWay = null;
  let doorMayOpen = null;
  let lastReleasedId = null;

  function inTurn(handle) {
    handling = handling.then(handle).catch((err) => {
      // The relay dials again and sends its whole state, which makes up for what was missed.
      logger.warn({ err }, 'relay dropped');
      socket.terminate();
    });
  }

  /** Resolves with the frame of the first of these events, or with null if none comes in time. */
  function firstOf(events, timeoutMs) {
    const endings = [...events, 'closed'];
    return new Promise((resolve) => {
      const timer = setTimeout(finish, timeoutMs);
      function finish(frame = null) {
        clearTimeout(timer);
        for (const event of endings) heard.off(event, finish);
        resolve(frame);
      }
      for (const event of endings) heard.on(event, finish);
    });
  }

  /** Returns the name of the event under which the reply will be heard. */
  function send(method, params) {
    lastCallId += 1;
    socket.send(JSON.stringify({ id: lastCallId, src: 'paddlehatch', method, params }));
    return `reply ${lastCallId}`;
  }

  async function ask(method) {
    const reply = await firstOf([send(method)], timeouts.relayAnswerMs);
    if (!reply?.result) throw new Error(`The relay gave no result for ${method}`);
    return reply.result;
  }

  async function checkSettings() {
    const config = await ask('Shelly.GetConfig');
    const deviceInfo = await ask('Shelly.GetDeviceInfo');
    await handlers.onSettings(unsafeSettings({ config, deviceInfo }));
  }

  function readDoor(input) {
    const doorClosed = typeof input?.state === 'boolean' ? input.state : null;
    const state = { doorClosed, isFirstState };
    const passOn = () => inTurn(() => handlers.onDoor(state));
    isFirstState = false;

    clearTimeout(shutTimer);
    if (doorClosed && !state.isFirstState) shutTimer = setTimeout(passOn, timeouts.doorSettlesMs);
    else passOn();
    if (doorClosed === false) heard.emit('door opened', {});
  }

  function readFrame(data) {
    const frame = parseFrame(data);
    const { 'input:0': input, sys, events } = frame?.params ?? {};

    if (frame?.method === 'NotifyFullStatus') {
      readDoor(input);
    } else if (frame?.method === 'NotifyStatus') {
      // It holds only what has changed.
      if (sys?.cfg_rev !== undefined) inTurn(checkSettings);
      if (input?.state !== undefined) readDoor(input);
    } else if (frame?.method === 'NotifyEvent' && Array.isArray(events)) {
      if (events.some((each) => each?.event === 'config_changed')) inTurn(checkSettings);
    } else if (Number.isInteger(frame?.id)) {
      heard.emit(`reply ${frame.id}`, frame);
    }
  }

  async function pulse() {
    const reply = send('Switch.Set', { id: 0, on: true, toggle_after: PULSE_SECONDS });
    doorMayOpen = firstOf(['door opened'], timeouts.doorOpensMs);
    let isDelivered = false;
    socket.once('pong', () => (isDelivered = true));
    socket.ping();

    const frame = await firstOf([reply, 'door opened'], timeouts.relayAnswerMs);
    // With no pong the command is still in our send buffer. A reset discards it, where TCP
    // would deliver it minutes later and open a locker that nobody stands at.
    if (!frame && !isDelivered && !tcp.destroyed) tcp.resetAndDestroy();
    return Boolean(frame) && !frame.error;
  }

  /** Whether the lock was released. Unlocks that overlap, or have one id, share one pulse. */
  async function unlock(unlockId) {
    if (unlockId === lastReleasedId) return true;
    pulseUnderWay ??= pulse().finally(() => (pulseUnderWay = null));
    const isReleased = await pulseUnderWay;
    if (isReleased) lastReleasedId = unlockId;
    return isReleased;
  }

  /** Hangs up, once the last unlock's door has opened or has had its time. */
  async function close() {
    await Promise.all([pulseUnderWay, doorMayOpen]);
    socket.terminate();
    await finished;
  }

  heard.setMaxListeners(0);
  socket.on('message', readFrame);
  socket.on('error', (err) => logger.warn({ err }, 'relay socket failed'));
  inTurn(checkSettings);
  heard.once(send('Input.GetStatus', { id: 0 }), ({ result }) => {
    if (result) readDoor(result);
  });

  const finished = new Promise((resolve) => {
    socket.on('close', () => {
      clearTimeout(shutTimer);
      heard.emit('closed');
      inTurn(handlers.onGone);
      resolve(handling);
    });
  });

  return { unlock, finished, close, drop: () => socket.terminate() };
}

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}
