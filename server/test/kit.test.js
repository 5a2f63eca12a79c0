import { addLocker, addRenter, book, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { kitWithout, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
const missing = (item) => ({ category: 'missing_item', items: [item] });
const TO_APPROVE = [{ status: 'awaiting_approval', amountCents: 1200 }];

describe('a life jacket that is reported missing at collection', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world);
    await booking.checkIn();
    await world.locker.waitFor({ doorClosed: false });
    await booking.report(missing('lifeJacket'));
    await world.locker.shutDoor();
  });

  test('keeps the shut door from sending the renter out', async () => {
    expect(await booking.reload()).toMatchObject({ phase: 'collecting' });
  });

  test('takes the locker out of service', async () => {
    expect(await world.locker.reload()).toMatchObject({ state: 'out_of_service' });
  });

  test('lets the renter cancel, for a refund to approve', async () => {
    expect(await booking.cancel()).toMatchObject({ state: 'refunded_cancel', refunds: TO_APPROVE });
  });

  test('has Return & close ask for the refund too', async () => {
    await booking.bringBack();
    expect(await booking.reload()).toMatchObject({ state: 'returned', refunds: TO_APPROVE });
  });

  test('does not follow the renter to another locker', async () => {
    await booking.switchTo(await addLocker(world));
    expect(await booking.checkIn()).toMatchObject({ state: 'active', reportedItems: [] });
  });

  test('makes any later refund need approval, since a door has opened', async () => {
    await booking.switchTo(await addLocker(world));
    await world.beach.setFlag('red');
    expect(await booking.cancel()).toMatchObject({ refunds: TO_APPROVE });
  });
});

describe('a claim', () => {
  test('cannot be made for the dry bag', async () => {
    const booking = await goOut(world);
    await booking.report(missing('dryBag'));
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('counts its 10 minutes from the door opening, and 10 more from the report', async () => {
    const booking = await book(world);
    world.locker.relay.behaviour = 'jammed';
    await booking.checkIn();
    world.clock.advance(11 * MINUTE);
    await booking.reopen();
    await world.locker.openDoor();

    world.clock.advance(9 * MINUTE);
    await booking.report(missing('leash'));
    world.clock.advance(9 * MINUTE);

    expect(await booking.cancel()).toMatchObject({ endReason: 'kit' });
  });

  test.each([
    ['reported', 11, 0],
    ['handed back', 0, 11],
  ])('is lost if it is %s too late', async (_name, beforeReport, afterReport) => {
    const booking = await goOut(world);
    world.clock.advance(beforeReport * MINUTE);
    await booking.report(missing('leash'));
    world.clock.advance(afterReport * MINUTE);
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('cannot be backdated by adding to an earlier report', async () => {
    const booking = await goOut(world);
    world.clock.advance(9 * MINUTE);
    const { id: requestId } = await booking.report(missing('dryBag'));
    world.clock.advance(5 * MINUTE);
    await booking.report({ requestId, ...missing('paddle') });
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });
});

describe('damage that is reported on the water', () => {
  let booking;
  beforeEach(async () => {
    booking = await goOut(world);
    world.clock.advance(40 * MINUTE);
  });

  test('takes the locker out of service and alerts, if the kit is unsafe', async () => {
    await booking.report({ category: 'damage', items: ['leash'], safeToUse: false });
    await booking.bringBack();
    expect(await world.locker.reload()).toMatchObject({ state: 'out_of_service' });
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'unsafe_kit' }]);
  });

  test('leaves the locker in service, if the kit is safe to use', async () => {
    await booking.report({ category: 'damage', items: ['board'], safeToUse: true });
    await booking.bringBack();
    expect(await world.locker.reload()).toMatchObject({ state: 'available' });
  });
});

describe('at the return', () => {
  let booking;
  beforeEach(async () => {
    booking = await goOut(world);
  });

  test('a report that is corrected on the next try stays one report', async () => {
    await booking.startReturn({ items: kitWithout(['leash']), report: { text: '' } });
    await booking.startReturn({ items: kitWithout(['paddle']), report: { text: 'It sank' } });
    expect(await world.operator.openReports()).toMatchObject([
      { items: ['paddle'], text: 'It sank' },
    ]);
  });

  test('an item that turns up before the next try leaves no open report', async () => {
    await booking.startReturn({ items: kitWithout(['dryBag']), report: { text: '' } });
    await booking.startReturn();
    expect(await world.operator.openReports()).toEqual([]);
  });

  test('an item that was reported earlier needs no second report', async () => {
    await booking.report(missing('dryBag'));
    await booking.startReturn({ items: kitWithout(['dryBag']) });
    expect(await world.operator.openReports()).toHaveLength(1);
  });
});

test('a report that is edited and sent again is one report, as last sent', async () => {
  const booking = await goOut(world);
  const { id: requestId } = await booking.report({ category: 'other', text: 'A crack' });
  await booking.report({ requestId, category: 'safety', text: 'It is sinking' });

  expect(await world.operator.openReports()).toMatchObject([
    { category: 'safety', text: 'It is sinking' },
  ]);
  expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'safety_report' }]);
});

test('nobody can overwrite another renter’s report', async () => {
  const { id: requestId } = await (await goOut(world)).report({ category: 'other', text: 'Mine' });
  const stranger = await addRenter(world);
  const report = { requestId, lockerId: world.locker.id, category: 'other', text: 'Theirs' };

  expect(await refusalOf(stranger.post('/reports', report))).toBe('request_id_used');
  expect(await world.operator.openReports()).toMatchObject([{ text: 'Mine' }]);
});
