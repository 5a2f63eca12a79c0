// Usage: npm run dev [-- --fresh]
import { parseArgs } from 'node:util';

import QRCode from 'qrcode';

import { freePort } from './harness/serverProcess.js';
import { startMetro } from './metro.js';
import { findLocalAddress } from './network.js';
import { LOGINS } from './sample/sampleData.js';
import { startStage } from './startStage.js';

const { values: options } = parseArgs({ options: { fresh: { type: 'boolean' } } });
const ports = {
  api: Number(process.env.PORT || 4000),
  panel: Number(process.env.PANEL_PORT || 4100),
  metro: Number(process.env.METRO_PORT || 8081),
};
const address = findLocalAddress();

function explain(error) {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. Set PORT, PANEL_PORT or METRO_PORT to another.`;
  }
  const isRefusal = Boolean(error.status);
  if (isRefusal) {
    return `The sample bookings were refused: ${error.message} Try npm run dev -- --fresh.`;
  }
  return error.message;
}

// Everything but the bundler runs in this process, and the bundler is stopped on exit.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

try {
  // First, so that a copy that is running keeps its data as it is.
  for (const port of Object.values(ports)) await freePort(port);
  // Copies on different ports run side by side, each with a database of its own.
  await startStage({
    database: `paddlehatch_dev_${ports.api}`,
    ports,
    address,
    isFresh: options.fresh,
  });
  await startMetro({ ports, address });
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

if (address) {
  const phoneUrl = `exp://${address}:${ports.metro}`;
  console.log(await QRCode.toString(phoneUrl, { type: 'terminal', small: true }));
}

const onPhone = address
  ? 'open the development build, or scan the code with Expo Go'
  : 'join a network first';
const logins = Object.entries(LOGINS).map(([email, note]) => `${email} ${note}`);
console.log(`
Paddlehatch is running.

  In a browser   http://localhost:${ports.panel}
  On a phone     ${onPhone}
  Sign in as     ${logins.join('\n                 ')}

Sign-in codes arrive in the browser's panel. Ctrl-C stops everything.
`);
