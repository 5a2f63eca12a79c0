import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createCaller } from './apiCaller.js';
import { eventually } from './waiting.js';

export const ENTRY_POINT = path.join(fileURLToPath(import.meta.url), '../../../server/index.js');

/** Any free port, or the one that is `wanted`. It throws if that one is taken. */
export async function freePort(wanted = 0) {
  const probe = net.createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs what `npm start` runs, between a local inbox and a local gateway. */
export async function startServerProcess({ databaseUrl, tokenSecret, inbox, peer, port }) {
  port ??= await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    TOKEN_SECRET: tokenSecret,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Paddlehatch <hello@paddlehatch.example>',
    PAYMENTS_URL: peer.url,
    PAYMENTS_API_KEY: peer.apiKey,
    PORT: port,
    HOST: '127.0.0.1',
  };
  const child = spawn(process.execPath, [ENTRY_POINT], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  await eventually(() =>
    createCaller(url)
      .get('/health')
      .catch(() => false),
  );

  /** Gives the exit code. */
  async function stop(signal) {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, port, stop };
}
