import { createGate, eventually, refusalOf, signInAs } from '@paddlehatch/dev';
import { DAY } from '@paddlehatch/rules';

import { freshApp } from './support/freshApp';
import { expectText, findButton, goTo, tap, tick, type } from './support/gestures';

const { world, app } = freshApp();
const storedToken = () => app.phone.device.secrets.read('token');

async function askForCode(email) {
  await tap('Continue with email');
  await type('Email', email);
  await tap('Send the code');
}

async function signIn(email) {
  await askForCode(email);
  const code = await eventually(() => world.inbox.codeFor(email.trim().toLowerCase()));
  await type('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}`);
}

test('a first registration is blocked until the Terms are ticked, and then shows the Map', async () => {
  app.launch();
  await signIn(' Noor@Example.com ');
  await type('Full name', 'Noor Haddad');
  await type('Mobile number', '655 12 34 56');
  await tap('Create my account');
  await expectText('Accept the Terms and Conditions to continue.');

  await tick('I accept the Terms and Conditions');
  await tap('Create my account');

  await findButton('Nearest');
  const noor = await signInAs(world, 'noor@example.com');
  expect(await noor.get('/me')).toMatchObject({ phone: '+34655123456', termsVersion: '1' });
});

test('a wrong code shows the server’s message and signs nobody in', async () => {
  app.launch();
  await askForCode('renter@example.com');
  await expectText('Check your inbox');
  await type(
    'Six-digit code',
    world.inbox.codeFor('renter@example.com') === '111111' ? '222222' : '111111',
  );

  await expectText(/^That code is wrong or has expired/);
  expect(await storedToken()).toBeNull();
});

test('a slow call shows a spinner, and ends with “No connection”', async () => {
  app.link.beforeRequest = createGate().pass;
  app.timeouts.requestMs = 1500;
  app.launch();
  await askForCode('renter@example.com');

  await findButton('Send the code', { busy: true });
  await expectText('No connection — try again.');
});

test('a door’s link reaches its locker from a cold start, through sign-in', async () => {
  app.phone.launchLink = `paddlehatch://l/${world.locker.code}`;
  app.launch();
  await signIn('renter@example.com');
  await expectText(/^One board, one jacket/);
});

test('a token is renewed quietly', async () => {
  world.clock.advance(29 * DAY);
  await app.launchAs(world.renter);
  await eventually(async () => (await storedToken()) !== world.renter.token);

  world.clock.advance(2 * DAY);
  await goTo('Profile');
  await tap('Payment history');

  await expectText('No payments yet');
});

test('an expired token leads back to sign-in', async () => {
  world.clock.advance(31 * DAY);
  await app.launchAs(world.renter);
  expect(await findButton('Continue with email')).toBeOnTheScreen();
});

test('a token that is revoked on the water does not take the alarm with it', async () => {
  await app.launchAfloat();
  await world.renter.delete('/tokens/current');
  await findButton('Continue with email');
  await app.paddleTo(520);
  expect(app.phone.alarms).toBe(1);
});

test('a token that has outlived a reinstall is not used', async () => {
  await app.phone.device.secrets.write('token', world.renter.token);
  app.launch();
  expect(await findButton('Continue with email')).toBeOnTheScreen();
});

describe('signing out with a board out', () => {
  beforeEach(async () => {
    await app.launchAfloat();
    await tap('Back');
    await goTo('Profile');
    await tap('Sign out');
  });

  test('warns first', async () => {
    await expectText('Your board is still out');
  });

  test('leaves nothing of the renter on the phone', async () => {
    await tap('Sign out anyway');
    await eventually(() => !app.phone.isTracking);
    expect(JSON.stringify(app.phone.disk)).not.toMatch(/Ana|Cala|token|39\.5/);
  });

  test('revokes the token', async () => {
    await tap('Sign out anyway');
    await findButton('Continue with email');
    expect(await refusalOf(world.renter.get('/me'))).toBe('signed_out');
  });
});

test('an account that never registered can be deleted', async () => {
  const newcomer = await signInAs(world, 'noor@example.com');
  await app.launchAs(newcomer);
  await findButton('Create my account');
  await tap('Delete my data');
  await tap('Delete for good');

  await findButton('Continue with email');
  expect(await refusalOf(newcomer.get('/me'))).toBe('signed_out');
});
