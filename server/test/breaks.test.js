import { freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { kitWithout, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
const wait = (minutes) => world.advanceTimeAndRunJobs(minutes * MINUTE);

let booking;
beforeEach(async () => {
  booking = await goOut(world, { hours: 2 });
  await booking.paddleTo(300, 20);
});

test('the door shutting begins the break', async () => {
  expect(await booking.askForBreak()).toMatchObject({ phase: 'stowing' });
  await world.locker.waitFor({ doorClosed: false });
  await world.locker.shutDoor();
  expect(await booking.reload()).toMatchObject({ state: 'active', phase: 'break' });
});

test('a break needs all five items', async () => {
  expect(await refusalOf(booking.askForBreak({ items: kitWithout(['board']) }))).toBe(
    'items_unaccounted',
  );
});

test('if the door never reports shut, there is no break and the watch goes on', async () => {
  await booking.askForBreak();
  await wait(5);
  await booking.paddleTo(700);

  expect(await booking.reload()).toMatchObject({ phase: 'out' });
  expect(await world.operator.openAlerts('out_of_range')).toHaveLength(1);
});

test('a rental that is out cannot be finished without the door', async () => {
  expect(await refusalOf(booking.post('finish'))).toBe('not_on_break');
});

describe('on a break', () => {
  beforeEach(() => booking.takeBreak());

  test('a walk to 900 m, silence and a red flag alert nobody', async () => {
    await booking.paddleTo(450, 900);
    await world.beach.setFlag('red');
    await wait(40);
    expect(await world.operator.openAlerts()).toEqual([]);
  });

  test('positions are not kept, even if they are uploaded after it', async () => {
    await wait(10);
    const atLunch = world.locker.positionAt(900);
    await wait(10);
    await booking.reopen();
    await booking.upload(atLunch);

    expect(await booking.trip()).toMatchObject({ farthestM: 300 });
    expect(await world.operator.openAlerts()).toEqual([]);
  });

  test('the operator sees it, and counts nobody out', async () => {
    expect(await world.operator.get('/rentals')).toMatchObject({
      rentals: [{ phase: 'break', lastPosition: null }],
    });
    expect(await world.operator.get('/today')).toMatchObject({ people: 0 });
  });

  test('a reopening that is never answered ends it', async () => {
    world.locker.goSilent();
    await refusalOf(booking.reopen());
    expect(await booking.reload()).toMatchObject({ phase: 'out' });
  });

  test('a reopening that cannot be sent does not', async () => {
    await world.locker.unplug();
    await refusalOf(booking.reopen());
    expect(await booking.reload()).toMatchObject({ phase: 'break' });
  });

  test('shutting the door after a reopening begins no new break', async () => {
    await booking.reopen();
    await world.locker.waitFor({ doorClosed: false });
    await world.locker.shutDoor();
    expect(await booking.reload()).toMatchObject({ phase: 'out' });
  });

  test('fetching things under an old red flag is no unanswered recall or silence', async () => {
    await world.beach.setFlag('red');
    await wait(40);
    await booking.reopen();
    await wait(1);
    expect(await world.operator.openAlerts()).toEqual([]);
  });

  test('finishing needs no position and no locker', async () => {
    await world.locker.unplug();
    expect(await booking.post('finish')).toMatchObject({ state: 'returned', refunds: [] });
  });

  test('the rental closes by itself at its end, with no refund', async () => {
    await wait(119);
    expect(await booking.reload()).toMatchObject({
      state: 'returned',
      endReason: 'break_ran_out',
      refunds: [],
    });
  });

  test('things can be fetched for 5 minutes after it has run out', async () => {
    await wait(119);
    await wait(5);
    expect(await booking.reopen()).toMatchObject({ state: 'returned' });
    await wait(1);
    expect(await refusalOf(booking.reopen())).toBe('booking_ended');
  });
});
