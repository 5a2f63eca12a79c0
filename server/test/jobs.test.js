import { addLocker, addRenter, book, freshWorld } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

const world = freshWorld();

test('a booking that cannot be closed does not keep the job from the next', async () => {
  const broken = await book(world);
  const sound = await book(world, {
    renter: await addRenter(world),
    locker: await addLocker(world),
  });
  await world.db.rows('UPDATE payments SET booking_id = NULL WHERE booking_id = $1', [broken.id]);

  world.clock.advance(31 * MINUTE);
  await world.server.jobs.runOnce();

  expect(await sound.reload()).toMatchObject({ state: 'no_show' });
});
