import { atOnce, createCaller, freshWorld, race, refusalOf, signInAs } from '@paddlehatch/dev';
import { DAY, MINUTE } from '@paddlehatch/rules';

import { saveSignInCode } from '../src/models/signInCodes.js';
import { everythingStored } from './support/everythingStored.js';

const world = freshWorld();
const EMAIL = 'renter@example.com';

const caller = (token) => createCaller(world.server.url, token);
const ask = (email = EMAIL) => caller().post('/sign-in-codes', { email });
const redeem = (code, email = EMAIL) => caller().post('/tokens', { email, code });
const statusFor = async (code) =>
  (await caller().send('post', '/tokens', { email: EMAIL, code })).status;
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

async function mailedCode() {
  await ask();
  return world.inbox.codeFor(EMAIL);
}

test('an address in other letter case, with spaces around it, is the same user', async () => {
  await ask(' Renter@Example.COM ');
  const { token } = await redeem(world.inbox.codeFor(EMAIL), 'RENTER@example.com');
  expect(await caller(token).get('/me')).toMatchObject({ id: world.renter.id });
});

test.each([
  ['  004217 ', 200],
  ['004 217', 200],
  ['4217', 400],
])('for the code 004217, “%s” gets %i', async (typed, status) => {
  const { fingerprint } = world.server.context.tokens;
  await saveSignInCode(world.db, {
    emailHash: fingerprint(EMAIL),
    codeHash: fingerprint(`${EMAIL} 004217`),
    tries: 5,
    expiresAt: new Date(+world.clock.now() + MINUTE),
  });
  expect(await statusFor(typed)).toBe(status);
});

test('a code works once, also when it arrives five times at once', async () => {
  const code = await mailedCode();
  const statuses = await atOnce(5, () => statusFor(code));
  expect(statuses.sort()).toEqual([200, 400, 400, 400, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
  const code = await mailedCode();
  await atOnce(tries, () => refusalOf(redeem(otherThan(code))));
  expect(await statusFor(code)).toBe(status);
});

test('a code dies after ten minutes', async () => {
  const code = await mailedCode();
  world.clock.advance(10 * MINUTE);
  expect(await refusalOf(redeem(code))).toBe('code_wrong');
});

test('neither a code nor the address of a stranger is stored', async () => {
  await ask('stranger@example.com');
  const code = world.inbox.codeFor('stranger@example.com');
  expect(await everythingStored(world.db)).not.toMatch(new RegExp(`stranger|\\b${code}\\b`));
});

test('asking for a code does not reveal who has an account', async () => {
  const known = await caller().send('post', '/sign-in-codes', { email: EMAIL });
  const unknown = await caller().send('post', '/sign-in-codes', { email: 'stranger@example.com' });
  expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
});

test('one address gets five codes in a quarter of an hour', async () => {
  await atOnce(5, () => ask());
  expect(await refusalOf(ask())).toBe('too_many_requests');
});

test('an address that has used its codes up does not hold up its neighbours', async () => {
  await atOnce(5, () => ask());
  await ask('neighbour@example.com');
  expect(world.inbox.mailsTo('neighbour@example.com')).toHaveLength(1);
});

test('a mail server that is down is a clear refusal', async () => {
  world.inbox.isDown = true;
  expect(await refusalOf(ask())).toBe('mail_not_sent');
});

describe('after four resends that could not be mailed', () => {
  let delivered;
  beforeEach(async () => {
    delivered = await mailedCode();
    world.inbox.isDown = true;
    await atOnce(4, () => refusalOf(ask()));
    world.inbox.isDown = false;
  });

  test('the code that was delivered still works', async () => {
    expect(await statusFor(delivered)).toBe(200);
  });

  test('another can be asked for', async () => {
    expect(await statusFor(await mailedCode())).toBe(200);
  });
});

describe('someone else', () => {
  const from = (ipAddress) => caller().withHeaders({ 'X-Forwarded-For': ipAddress });
  const askFrom = (ipAddresses) =>
    race(ipAddresses.map((ip) => from(ip).post('/sign-in-codes', { email: EMAIL })));

  test('who asks for twenty codes does not lock the owner out', async () => {
    await askFrom(Array(20).fill('203.0.113.9'));
    expect(await statusFor(await mailedCode())).toBe(200);
  });

  test('who keeps guessing does not use up the owner’s tries', async () => {
    const guess = () =>
      from('203.0.113.9').send('post', '/tokens', { email: EMAIL, code: '000000' });
    await atOnce(30, guess);
    const code = await mailedCode();
    await atOnce(5, guess);
    expect(await statusFor(code)).toBe(200);
  });

  test('counts as one caller within an IPv6 network', async () => {
    const { accepted } = await askFrom(
      Array.from({ length: 6 }, (_, index) => `2001:db8::${index + 1}`),
    );
    expect(accepted).toHaveLength(5);
  });

  test('gets a hundred codes a day, from however many places', async () => {
    const { accepted } = await askFrom(
      Array.from({ length: 101 }, (_, index) => `203.0.113.${index}`),
    );
    expect(accepted).toHaveLength(100);
  });
});

test('an address cannot smuggle in a mail header', async () => {
  expect(await refusalOf(ask('a@example.com\r\nBcc: b@example.com'))).toBe('email_invalid');
});

test('a renewed token outlives the first', async () => {
  await world.advanceTimeAndRunJobs(20 * DAY);
  const { token } = await world.renter.post('/tokens/renewal');
  await world.advanceTimeAndRunJobs(20 * DAY);

  expect(await refusalOf(world.renter.get('/me'))).toBe('signed_out');
  expect(await caller(token).get('/me')).toMatchObject({ email: EMAIL });
});

test('signing out on one phone leaves another signed in', async () => {
  const otherPhone = await signInAs(world, EMAIL);
  await world.renter.delete('/tokens/current');

  expect(await refusalOf(world.renter.get('/me'))).toBe('signed_out');
  expect(await otherPhone.get('/me')).toMatchObject({ email: EMAIL });
});

test('the code is in the mail’s subject', async () => {
  const code = await mailedCode();
  expect(world.inbox.mails[0].subject).toBe(`${code} is your sign-in code`);
});

test('an account that never registers is erased after 30 days', async () => {
  await signInAs(world, 'stranger@example.com');
  await world.advanceTimeAndRunJobs(29 * DAY);
  expect(await everythingStored(world.db)).toContain('stranger');
  await world.advanceTimeAndRunJobs(DAY);
  expect(await everythingStored(world.db)).not.toContain('stranger');
});
