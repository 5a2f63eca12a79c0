import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { eventually } from './harness/waiting.js';
import { canReach } from './network.js';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

// The first thing that Expo's CLI asks for. Without an answer it refuses to start.
const EXPO_API = 'https://api.expo.dev/v2/versions/latest';

/** Starts the bundler for dev/app, which serves both the phone and the browser preview. */
export async function startMetro({ ports, address }) {
  const port = ports.metro;
  // Offline, the CLI is signed in to no account, and Expo Go on an iPhone then refuses it.
  const isOffline = Boolean(process.env.EXPO_OFFLINE) || !address || !(await canReach(EXPO_API));
  const metro = spawn(
    process.execPath,
    [EXPO, 'start', address ? '--lan' : '--localhost', '--port', port],
    {
      cwd: fileURLToPath(new URL('app', import.meta.url)),
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: `http://${address}:${ports.api}`,
        EXPO_PUBLIC_PANEL_URL: `http://${address}:${ports.panel}`,
        EXPO_OFFLINE: isOffline ? '1' : undefined,
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', address ? 'inherit' : 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());

  await eventually(() => {
    if (metro.exitCode !== null) throw new Error('The bundler did not start.');
    return fetch(`http://localhost:${port}/status`).catch(() => false);
  }, 120_000);
  return { close: () => metro.kill() };
}
