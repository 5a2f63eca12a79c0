import { act, screen } from '@testing-library/react-native';

import { enterCard } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectText, findButton, goTo, tap, type } from './support/gestures';

const { world, app } = freshApp();

test('erasing a digit of the expiry leaves the rest as it is', async () => {
  await app.launchAs(world.renter);
  await tap(/^Cala Serena · Locker 1 · /);
  await tap('Book');
  await enterCard();

  await type('Expiry', '1/35');

  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('1/35');
});

describe('a phone number without its country code', () => {
  async function typePhoneIn(region) {
    app.phone.region = region;
    await app.launchAs(world.renter);
    await goTo('Profile');
    await tap(/^Your details/);
    await type('Mobile number', '612 34 56 78');
  }

  test('is shown as it is read', async () => {
    await typePhoneIn('ES');
    await expectText(/^We read it as \+34 612 34 56 78/);
  });

  test('is refused if the phone’s country has no such number', async () => {
    await typePhoneIn('GB');
    await tap('Save');
    await expectText(/with its country code/);
  });
});

test('a pasted pair of coordinates fills both fields', async () => {
  await app.launchOperatorTab('Beaches');
  await tap('Add a beach');

  await type('Latitude', '36.52980, -6.30210');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('36.529800');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-6.302100');
});

test('a sheet does not cover the screen that a link leads to', async () => {
  await app.launchAs(world.renter);
  await goTo('Profile');
  await tap('Sign out');
  await findButton('Close');

  await act(() => app.phone.followLink(`paddlehatch://l/${world.locker.code}`));

  await findButton('Book');
  expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
});
