import { eventually, goOut } from '@paddlehatch/dev';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { freshApp } from './support/freshApp';
import { expectNoText, expectText, tap } from './support/gestures';

const { world, app } = freshApp();

/** The texts on the screen that were drawn again by `change`. A redraw gives a text new props. */
async function redrawnBy(change) {
  const drawnProps = () => screen.getAllByText(/\w/).map((element) => element.props);
  const before = new Set(drawnProps());
  await change();
  return drawnProps()
    .filter((props) => !before.has(props))
    .map((props) => props.children);
}

test('a new fix redraws only the distance', async () => {
  await app.launchAfloat();
  await expectText('35 m');

  const redrawn = await redrawnBy(() => app.paddleTo(240).then(() => expectText('240 m')));

  expect(redrawn).toEqual(['240 m']);
});

test('a tick of the countdown redraws only the countdown', async () => {
  await app.launchAfloat();
  await expectText('35 m');

  const redrawn = await redrawnBy(() => {
    world.clock.advance(60_000);
    return expectText('59 min');
  });

  expect(redrawn).toEqual(['59\u00a0min']);
});

test('Android’s back button closes a sheet and stays on the screen', async () => {
  await app.launchAfloat();
  await tap('Help');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  await expectNoText('Stay with your board');
  await expectText('from the locker');
});

test('after a crash the alarm still sounds, and a restart comes back to the rental', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app.phone.device.camera.Viewfinder = () => {
    throw new Error('The camera is broken');
  };
  await app.launchAfloat();
  app.phone.permissions.location = 'switchedOff';
  await tap('Open locker');
  await expectText('The screen ran into a problem');

  app.phone.permissions.location = 'granted';
  await app.paddleTo(520);
  expect(app.phone.alarms).toBe(1);

  await tap('Restart');
  await expectText('20 m past the limit');
});

test('a Spanish phone gets its screens, notifications and server messages in Spanish', async () => {
  app.phone.languages = ['ca-ES', 'es-ES'];
  await goOut(world);
  await app.launchAs(world.renter);
  await eventually(() => app.phone.isTracking);
  await app.paddleTo(520, 35);
  expect(app.notifiedTitles()).toEqual(['Vuelve ya']);

  world.locker.relay.unplug();
  app.phone.tapNotification(app.phone.notified[0]);
  await tap('Abrir taquilla');

  await expectText('La taquilla no responde');
});
