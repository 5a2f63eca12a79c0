import { addOperator, addRenter, book, eventually, freshWorld, goOut } from '@paddlehatch/dev';

import { revokeOperatorRole } from '../src/domain/accounts.js';
import { listenLive } from './support/liveListener.js';

const world = freshWorld();
const listenAs = (caller, server = world.server) => listenLive(server, caller.token);

/** Events arrive in order, so whatever was sent before this flag has arrived with it. */
async function catchUp(heard) {
  await world.beach.setFlag('yellow');
  await eventually(() => heard.beach.length);
}

test('the hub turns away a forged token', async () => {
  await expect(listenLive(world.server, 'forged')).rejects.toThrow('401');
});

test('a flag reaches a phone on another server process', async () => {
  const heard = await listenAs(world.renter, await world.addServer());
  await world.beach.setFlag('red');
  expect(await eventually(() => heard.beach[0])).toMatchObject({ id: world.beach.id, flag: 'red' });
});

test('a booking is announced to its renter alone', async () => {
  const [own, stranger] = [await listenAs(world.renter), await listenAs(await addRenter(world))];
  const { id } = await goOut(world);
  await catchUp(stranger);

  expect(own.booking).toContainEqual(expect.objectContaining({ id }));
  expect(JSON.stringify(stranger)).not.toMatch(new RegExp(`${id}|${world.renter.id}`));
});

test('everyone’s map hears that a locker is in use', async () => {
  const heard = await listenAs(await addRenter(world));
  await goOut(world);
  const inUse = await eventually(() =>
    heard.lockers.flat().find(({ state }) => state === 'in_use'),
  );
  expect(inUse.id).toBe(world.locker.id);
});

test('an alert reaches operators, and neither a renter nor a demoted operator', async () => {
  const demoted = await addOperator(world, 'former@example.com');
  const [operator, renter, former] = await Promise.all(
    [world.operator, world.renter, demoted].map((caller) => listenAs(caller)),
  );
  await revokeOperatorRole(world.db, demoted.email);

  await (await book(world)).report({ category: 'safety' });
  await eventually(() => operator.alert.length && operator.operations.length);
  await catchUp(renter);

  expect([...renter.alert, ...renter.operations, ...former.alert]).toEqual([]);
});

test('signing out closes the socket', async () => {
  const heard = await listenAs(world.renter);
  await world.renter.delete('/tokens/current');
  expect(await eventually(() => heard.isClosed)).toBe(true);
});

test('after the database drops every connection, phones are sent to refetch and lockers open', async () => {
  const booking = await book(world);
  const heard = await listenAs(world.renter);

  await world.db.rows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
  await eventually(() => heard.isClosed);

  expect(await booking.checkIn()).toMatchObject({ state: 'active' });
});
