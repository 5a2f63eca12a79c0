import camelcaseKeys from 'camelcase-keys';
import pg from 'pg';

const statementNames = new Map();

// A named statement is planned once for each connection instead of once for each call.
function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** What models query through: `rows` and `row`, with column names in camel case. */
function queriesOn(connection) {
  async function rows(text, values) {
    const name = statementName(text);
    const result = await connection.query({ name, text, values });
    return camelcaseKeys(result.rows, { deep: true });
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

export function openDatabase(databaseUrl, logger) {
  const pool = new pg.Pool(connectionSettings(databaseUrl));
  // Without both handlers, a PostgreSQL restart would end this process.
  const logLoss = (err) => logger.warn({ err }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  async function transaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query('BEGIN');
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

  return { ...queriesOn(pool), transaction, pool, close: () => pool.end() };
}
