import QRCode from 'qrcode';

import { freePort } from './harness/serverProcess.js';
import { startMetro } from './metro.js';
import { findLocalAddress } from './network.js';
import { LOGINS } from './sampleData.js';
import { startStage } from './startStage.js';

const ports = { api: 4000, panel: 4100, metro: 8081 };

const address = findLocalAddress();

// Everything but the bundler runs in this process, and the bundler is stopped on exit.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

try {
  // Before the database is made afresh, which would pull it from under a copy that is running.
  for (const port of Object.values(ports)) await freePort(port);
  await startStage({ database: 'paddlehatch_dev', ports, address });
  await startMetro({ ports, address });
} catch (error) {
  console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use.` : error.message);
  process.exit(1);
}

const logins = Object.entries(LOGINS).map(([email, note]) => `${email} ${note}`);
if (address) {
  console.log(
    await QRCode.toString(`exp://${address}:${ports.metro}`, { type: 'terminal', small: true }),
  );
}
console.log(`
Paddlehatch is running.

  In a browser   http://localhost:${ports.panel}
  On a phone     ${address ? 'open the development build, or scan the code with Expo Go' : 'join a network first'}
  Sign in as     ${logins.join('\n                 ')}

Sign-in codes arrive in the browser's panel. Ctrl-C stops everything.
`);
