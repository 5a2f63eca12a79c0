import { eventually, readReleasedPhone, releasedWorld, resumeRental } from '@paddlehatch/dev';

import { freshApp } from './support/freshApp';
import { expectText, tap, tick } from './support/gestures';

const { world, app } = freshApp(releasedWorld());
const saved = readReleasedPhone();

describe('a phone that version 1 left 420 m out', () => {
  let booking;
  beforeEach(async () => {
    ({ booking, locker: world.locker } = await resumeRental(world, 'afloat'));
    for (const [key, value] of Object.entries(saved.disk)) {
      app.phone.disk[key] = JSON.stringify(value);
    }
    for (const notification of saved.scheduled) {
      app.phone.scheduled.set(notification.id, notification);
    }
    app.phone.position = null;
    app.phone.isTracking = true;
  });

  test('opens on its rental with no signal', async () => {
    app.setOnline(false);
    app.launch();
    await expectText('420 m');
  });

  test('sounds the alarm without being opened', async () => {
    app.phone.isScreenOn = false;
    app.startInBackground();
    await app.paddleTo(520);
    expect(app.notifiedTitles()).toEqual(['Turn back now']);
  });

  test('uploads the positions that were waiting', async () => {
    app.launch();
    const lastDistance = async () => {
      const rental = await world.operator.get(`/rentals/${booking.id}`);
      return rental.lastPosition.distanceM;
    };
    expect(await eventually(async () => (await lastDistance()) === 420)).toBe(true);
  });

  test('returns the kit, and is left with no reminder', async () => {
    app.launch();
    await tap('Return & close');
    for (const item of ['Board', 'Paddle', 'Life jacket', 'Dry bag', 'Leash']) await tick(item);
    await tap('All five are back. Open');
    await expectText('Checking where you are…');
    await app.paddleTo(20);
    await expectText('Waiting for the door');
    await world.locker.shutDoor();

    await expectText('Thanks for paddling');
    expect(await eventually(() => app.phone.scheduled.size === 0)).toBe(true);
  });
});
