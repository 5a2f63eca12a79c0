import { networkInterfaces } from 'node:os';

import QRCode from 'qrcode';

import { LOGINS } from './sampleData.js';
import { ports, startEverything } from './startEverything.js';

const { address } = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal) ?? { address: '127.0.0.1' };

// Everything but the bundler runs in this process, and the bundler is stopped on exit.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

try {
  await startEverything({ address });
} catch (error) {
  console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use.` : error.message);
  process.exit(1);
}

const phoneUrl = `exp://${address}:${ports.metro}`;
const logins = Object.entries(LOGINS).map(([email, note]) => `${email} ${note}`);
console.log(`
${await QRCode.toString(phoneUrl, { type: 'terminal', small: true })}
Paddlehatch is running.

  In a browser   http://localhost:${ports.panel}
  On a phone     scan the code with Expo Go, on this network (${phoneUrl})
  Sign in as     ${logins.join('\n                 ')}

Sign-in codes arrive in the browser's panel. Ctrl-C stops everything.
`);
