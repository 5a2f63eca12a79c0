import { freePort, testDatabaseName } from '@paddlehatch/dev';

import { findLocalAddress } from '../network.js';
import { startStage } from '../startStage.js';

// Without a network, Linux still has a second address.
const address = findLocalAddress() ?? '127.0.0.2';
const database = testDatabaseName();
let ports;
let stage;

const statusOf = async (host, port, path) => (await fetch(`http://${host}:${port}${path}`)).status;

beforeAll(async () => {
  ports = { api: await freePort(), panel: await freePort() };
  stage = await startStage({ database, ports, address });
});
afterAll(() => stage.stop());

test('the sign-in codes are shown on this machine only', async () => {
  expect(await statusOf('127.0.0.1', ports.panel, '/state')).toBe(200);
  expect(await statusOf(address, ports.panel, '/state')).toBe(404);
});

test('a phone on the network reaches the server and its simulated position', async () => {
  expect(await statusOf(address, ports.api, '/api/health')).toBe(204);
  expect(await statusOf(address, ports.panel, '/phone')).toBe(200);
});
