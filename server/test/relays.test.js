import { once } from 'node:events';

import { addLocker, book, connectRelay, freshWorld, refusalOf } from '@paddlehatch/dev';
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
