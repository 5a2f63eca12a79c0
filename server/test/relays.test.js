import { once } from 'node:events';

import { addLocker, book, connectRelay, eventually, freshWorld, refusalOf } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import { WebSocket } from 'ws';

const world = freshWorld();
const dial = (url) => once(new WebSocket(url), 'open');

test.each(['/relay/a-wrong-secret', '/live', '/live?access_token=forged', '/elsewhere'])(
  'a socket to %s is turned away',
  async (path) => {
    await expect(dial(`ws://127.0.0.1:${world.server.port}${path}`)).rejects.toThrow('401');
  },
);

test.each([
  ['switch:0', { in_mode: 'follow' }, 'in_mode'],
  ['switch:0', { initial_state: 'match_input' }, 'initial_state'],
  ['switch:0', { auto_on: true }, 'auto_on'],
  ['input:0', { type: 'button' }, 'input_type'],
  ['input:0', { factory_reset: true }, 'factory_reset'],
  ['ws', { ssl_ca: '*' }, 'ssl_ca'],
  ['wifi', { ap: { enable: true } }, 'access_point'],
  ['ble', { rpc: { enable: true } }, 'bluetooth'],
  ['ble', { rpc: undefined }, 'bluetooth'],
])('%s set to %j takes the locker out of service', async (component, settings, name) => {
  world.locker.relay.configure(component, settings);
  const locker = await world.locker.waitFor({ state: 'out_of_service' });
  expect(locker.unsafeSettings).toEqual([name]);
});

test('settings are checked on connect, and mending them brings the locker back', async () => {
  const booking = await book(world);
  const { relay } = world.locker;
  relay.unplug();
  relay.configure('switch:0', { in_mode: 'follow' });
  relay.plugIn();
  await world.locker.waitFor({ state: 'out_of_service' });
  expect(await refusalOf(booking.checkIn())).toBe('locker_out_of_service');

  relay.configure('switch:0', { in_mode: 'detached' });
  await world.locker.waitFor({ state: 'available' });

  expect(await booking.checkIn()).toMatchObject({ state: 'active' });
});

test('a status without the input, and frames that make no sense, change nothing', async () => {
  const booking = await book(world);
  const frames = ['{', 'null', '[]', '{"method":"NotifyStatus","params":{"switch:0":{}}}'];
  frames.forEach((frame) => world.locker.relay.socket.send(frame));
  world.locker.relay.behaviour = 'jammed';

  expect((await booking.checkIn()).locker).toMatchObject({
    online: true,
    doorClosed: true,
  });
});

test('a new address cuts the old relay off and admits the new one', async () => {
  const { relayUrl } = await world.operator.post(`/lockers/${world.locker.id}/relay-url`);
  await expect(dial(world.locker.relay.url)).rejects.toThrow('401');
  expect(await world.locker.reload()).toMatchObject({ online: false });

  connectRelay(world, relayUrl);
  await world.locker.waitFor({ online: true });
});

test('a phone on one server process opens a locker that has dialled another', async () => {
  const locker = await addLocker(world, { server: await world.addServer() });
  const booking = await book(world, { locker });

  expect(await booking.checkIn()).toMatchObject({ state: 'active' });
  expect(locker.relay.unlocks).toBe(1);
});

test('a locker goes offline when its process stops vouching for it, and comes back with it', async () => {
  const other = await world.addServer();
  world.clock.advance(2 * MINUTE);
  await other.jobs.runOnce();
  expect(await world.locker.reload()).toMatchObject({ online: false });

  await world.runJobs();
  expect(await world.locker.reload()).toMatchObject({ online: true });
});

describe('a relay that connects', () => {
  beforeEach(() => world.locker.unplug());

  test('goes into service without a factory reset setting, like a Pro model', async () => {
    world.locker.relay.configure('input:0', { factory_reset: undefined });
    expect(await world.locker.plugIn()).toMatchObject({ state: 'available' });
  });

  test('goes into service with Bluetooth switched off as a whole', async () => {
    world.locker.relay.configure('ble', { enable: false, rpc: { enable: true } });
    expect(await world.locker.plugIn()).toMatchObject({ state: 'available' });
  });

  test('stays out of service without a password', async () => {
    world.locker.relay.hasPassword = false;
    expect(await world.locker.plugIn()).toMatchObject({
      state: 'out_of_service',
      unsafeSettings: ['password'],
    });
  });

  test('is asked how its door stands', async () => {
    world.locker.relay.greets = false;
    world.locker.relay.openDoor();
    expect(await world.locker.plugIn()).toMatchObject({ doorClosed: false });
  });

  test('and answers with an error is offline, not unsafe', async () => {
    const { relay } = world.locker;
    relay.failingMethod = 'Shelly.GetConfig';
    relay.plugIn();
    await eventually(() => world.logLines.some((line) => line.includes('relay dropped')));
    expect(await world.locker.reload()).toMatchObject({ online: false, unsafeSettings: [] });
  });
});

test('an address holds one connection, the newest', async () => {
  const hungUp = once(world.locker.relay.socket, 'close');
  connectRelay(world, world.locker.relayUrl);
  await expect(hungUp).resolves.toBeDefined();
}, 10_000);
