import { randomUUID } from 'node:crypto';

import {
  createCaller,
  eventually,
  freePort,
  testDatabaseName,
  withBookingCalls,
} from '@paddlehatch/dev';
import { DAY } from '@paddlehatch/rules';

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

describe('a start on the next day', () => {
  let token;
  beforeAll(async () => {
    ({ token } = stage.world.renter);
    await stage.world.renter.put('/me', {
      name: 'Ana Kept',
      phone: '+34612345678',
      adults: 1,
      children: 0,
    });
    await stage.controls.setFlag('red');
    await stage.stop();
    stage = await startStage({ database, ports, address, startAt: Date.now() + DAY });
  });

  test('keeps the data and the sign-ins', async () => {
    expect(await createCaller(stage.link.url, token).get('/me')).toMatchObject({
      name: 'Ana Kept',
    });
  });

  test('has a booking that can be opened', async () => {
    const { world } = stage;
    const { bookings } = await world.renter.get('/bookings');
    expect(await withBookingCalls(world, bookings[0], world).checkIn()).toMatchObject({
      state: 'active',
    });
  });

  test('can refund a payment of the first start', async () => {
    const { world } = stage;
    const { bookings } = await world.renter.get('/bookings');
    const { id } = bookings.find((booking) => booking.state === 'returned');
    await world.operator.post(`/rentals/${id}/refunds`, {
      requestId: randomUUID(),
      amountCents: 123,
    });
    expect(
      await eventually(() => world.gateway.refunded.find((refund) => refund.amountCents === 123)),
    ).toMatchObject({ status: 'succeeded' });
  });
});

test('a fresh start forgets what was changed', async () => {
  await stage.stop();
  stage = await startStage({ database, ports, address, isFresh: true });
  expect(await stage.world.renter.get('/me')).toMatchObject({ name: 'Ana Ruiz' });
});
