import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { camelCaseKeys } from '../utils/camelCaseKeys.js';

const LOCK_TRIES = 10;

const statements = new Map();

// A named statement is planned once for each connection instead of once for each call.
function namedStatement(text) {
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}`, text });
  return statements.get(text);
}

/** What models query through: `rows` and `row`, with column names in camel case. */
function queriesOn(connection) {
  async function rows(text, values) {
    const result = await connection.query(namedStatement(text), values);
    return camelCaseKeys(result.rows);
  }
  async function row(text, values) {
    const [first] = await rows(text, values);
    return first;
  }

  return { rows, row };
}

/** With the system's own keep-alive, a connection that dies silently would go unnoticed for hours. */
export function connectionSettings(connectionString) {
  const keepAlive = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };
  return { connectionString, connectionTimeoutMillis: 10_000, ...keepAlive };
}

export function isLockTimeout(error) {
  return error.code === '55P03';
}

export function openDatabase({ databaseUrl, logger, timeouts }) {
  const pool = new pg.Pool({
    ...connectionSettings(databaseUrl),
    statement_timeout: timeouts.statementMs,
    idle_in_transaction_session_timeout: timeouts.idleTransactionMs,
  });
  // Without both handlers, a PostgreSQL restart would end this process.
  const logLoss = (err) => logger.warn({ err }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  async function tryTransaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query(`BEGIN; SET LOCAL lock_timeout = ${timeouts.lockWaitMs}`);
      const result = await work(queriesOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((rollbackError) => (broken = rollbackError));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  /**
   * Waits for a lock in short turns, so that those who wait cannot fill the pool. `work` may
   * therefore run more than once, and must do nothing outside the database.
   */
  async function transaction(work, { tries = LOCK_TRIES } = {}) {
    try {
      return await tryTransaction(work);
    } catch (error) {
      if (!isLockTimeout(error) || tries === 1) throw error;
      await sleep(timeouts.lockWaitMs);
      return transaction(work, { tries: tries - 1 });
    }
  }

  return { ...queriesOn(pool), transaction, pool, close: () => pool.end() };
}
