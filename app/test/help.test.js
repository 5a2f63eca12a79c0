import { eventually, withBookingCalls } from '@paddlehatch/dev';
import { HOUR, MINUTE } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import { expectNoText, expectText, findButton, tap } from './support/gestures';

const { world, app } = freshApp();
const helpAlerts = () => world.operator.openAlerts('help_asked');

beforeEach(async () => {
  await app.launchAfloat();
  await app.paddleTo(240);
});

test('help that is asked offline reads as not sent, then sent, then seen', async () => {
  app.setOnline(false);
  await tap('Help');
  await tap('I can’t get back');
  await tap('Close');
  await expectText('Not sent yet. We keep trying');

  app.restart();
  app.setOnline(true);
  await expectText('Sent at 10:00. Nobody has seen it yet');

  const [{ id }] = await helpAlerts();
  await world.operator.post(`/alerts/${id}/acknowledge`);
  await expectText('The operator saw it at 10:00');
});

test('calling the emergency number asks the operator for help too', async () => {
  await tap('Help');
  await tap('Call 112');
  const alert = await eventually(async () => (await helpAlerts())[0]);
  expect(alert).toMatchObject({ position: { distanceM: 240 } });
});

test('“I’m safe now” ends the call for help', async () => {
  await app.paddleTo(540);
  await tap('I can’t get back');
  await screen.findAllByText(/^Sent at/);
  await tap('I’m safe now');
  await expectNoText(/^Sent at|has not heard yet/);

  await world.runJobs();
  expect(await helpAlerts()).toEqual([]);
});

test('in an emergency the arrow points at the locker as the phone turns', async () => {
  app.phone.heading = 60;
  await app.paddleTo(540);
  await screen.findByLabelText('The locker is at your 6 o’clock');

  await app.phone.tell('heading', 240);

  expect(await screen.findByLabelText('The locker is at your 12 o’clock')).toBeOnTheScreen();
});

test('tapping the red flag’s notification acknowledges it', async () => {
  await world.beach.setFlag('red');
  app.phone.tapNotification(await eventually(() => app.phone.tray.get('recall')));

  await eventually(
    async () => (await world.renter.get('/bookings')).bookings[0].recall === 'acknowledged',
  );
  expect(app.phone.scheduled.has('recallAgain')).toBe(false);
});

describe('the screen does not contradict itself', () => {
  test('about a poor fix past the limit', async () => {
    world.clock.advance(MINUTE);
    await app.standAt(570, { accuracyM: 100 });
    await expectText('You may be past the limit');
    await expectNoText(/70 m past the limit|near the limit/);
  });

  test('in the first minute after the end', async () => {
    world.clock.advance(HOUR);
    await expectText('Your time is up');
    expect(screen.getByText('1 min')).toBeOnTheScreen();
    expect(screen.getByText(/^over, since/)).toBeOnTheScreen();
  });

  test('by offering to keep paddling under a red flag', async () => {
    const [rental] = (await world.renter.get('/bookings')).bookings;
    await withBookingCalls(world, rental, world).startReturn();
    await findButton('Keep paddling');
    await world.beach.setFlag('red');
    await expectNoText('Keep paddling');
  });
});
