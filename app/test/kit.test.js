import { addLocker } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';

import { cancelForRefund, openLocker, switchToLocker } from './support/flows';
import { freshApp } from './support/freshApp';
import { choose, expectText, findButton, tap } from './support/gestures';

const { world, app } = freshApp();

async function reportKit(...choices) {
  await tap('Something is missing or damaged');
  for (const choice of choices) await choose(choice);
  await tap('Send report');
}

describe('a life jacket that is missing at collection', () => {
  let booking;
  beforeEach(async () => {
    booking = await app.launchWithBooking();
    await openLocker();
    await reportKit('Life jacket · Missing');
    await expectText('Don’t go out with this kit');
  });

  test('first has the renter shut the door', async () => {
    await expectText('Put the kit back and shut the door first.');
    expect(await findButton('Cancel for a refund')).toBeDisabled();
  });

  test('leads to a refund when there is no other locker', async () => {
    await world.locker.shutDoor();
    await cancelForRefund();
    await expectText('€12 refund requested');
  });

  test('leads to another locker when there is one', async () => {
    const other = await addLocker(world);
    await world.locker.shutDoor();
    await switchToLocker('Locker 2');
    await findButton('Open locker');
    expect(await booking.reload()).toMatchObject({ state: 'reserved', lockerId: other.id });
  });
});

describe('on the water', () => {
  beforeEach(async () => {
    await app.launchAfloat();
    world.clock.advance(30 * MINUTE);
  });

  test('damage asks whether the kit is safe to use', async () => {
    await reportKit('Leash · Damaged');
    await expectText('Say whether it is safe to use.');
  });

  test('a snapped leash reaches the operator as unsafe kit', async () => {
    await reportKit('Leash · Damaged', 'Not safe');
    await expectText('Reported: Leash');
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'unsafe_kit' }]);
  });

  test('an item that was reported missing is not asked for at the return', async () => {
    await reportKit('Dry bag · Missing');
    await tap('Return & close');
    await expectText('Is it all back?');
    expect(screen.queryByRole('checkbox', { name: 'Dry bag' })).toBeNull();
  });

  test('a report that is corrected at the return stays one report', async () => {
    await tap('Return & close');
    await reportKit('Dry bag · Missing');
    await expectText('Reported: Dry bag');
    await reportKit('Dry bag · Missing', 'Paddle · Missing');

    await expectText('Reported: Paddle');
    expect(await world.operator.openReports()).toMatchObject([{ items: ['paddle'] }]);
  });
});
