import { EventEmitter } from 'node:events';

import pg from 'pg';

import { CHANNEL } from '../models/messages.js';
import { connectionSettings } from './database.js';

/**
 * Hears the messages that any server process publishes, and emits each under its topic.
 * It emits 'resumed' after a break, during which messages were lost.
 */
export function createListener({ databaseUrl, logger, timeouts }) {
  const topics = new EventEmitter();
  let client;
  let retryTimer;
  let isClosed = false;

  async function listen() {
    client = new pg.Client(connectionSettings(databaseUrl));
    client.on('error', (err) => logger.warn({ err }, 'listener connection lost'));
    client.on('notification', ({ payload }) => {
      const { topic, ...message } = JSON.parse(payload);
      topics.emit(topic, message);
    });
    client.once('end', () => {
      if (!isClosed) retryTimer = setTimeout(listenAgain, timeouts.listenAgainMs);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  async function listenAgain() {
    try {
      await listen();
      topics.emit('resumed');
    } catch (err) {
      logger.warn({ err }, 'cannot listen yet');
      await client.end();
    }
  }

  async function close() {
    isClosed = true;
    clearTimeout(retryTimer);
    await client?.end();
  }

  function on(topic, handle) {
    topics.on(topic, async (message) => {
      try {
        await handle(message);
      } catch (err) {
        logger.error({ err, topic }, 'message not handled');
      }
    });
  }

  return { listen, on, close };
}
