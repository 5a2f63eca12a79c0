import { addRenter, book, CARD, freshWorld, refusalOf } from '@paddlehatch/dev';
import { HOUR } from '@paddlehatch/rules';

import { everythingStored } from './support/everythingStored.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';

const world = freshWorld();
const cardsOf = async (renter) => (await renter.get('/me/cards')).cards;

async function rememberCard() {
  await book(world, { rememberCard: true, startAt: '2027-07-12T10:00:00+02:00' });
  const [card] = await cardsOf(world.renter);
  return card;
}

const withSaved = ({ id }) => ({ card: undefined, savedCard: { id, cvc: '123' } });

test('a card is not remembered unless that is asked for', async () => {
  await book(world);
  expect(await cardsOf(world.renter)).toEqual([]);
  expect(world.gateway.cards.size).toBe(0);
});

test('we keep a remembered card’s brand, last four and expiry', async () => {
  expect(await rememberCard()).toEqual({
    id: expect.any(String),
    brand: 'Visa',
    last4: '4242',
    expMonth: 12,
    expYear: 2040,
  });
  expect(await everythingStored(world.db)).not.toContain(CARD.number);
});

test('a card is remembered after a bank check too', async () => {
  const card = { ...CARD, number: TEST_CARDS.bankCheck };
  const { paymentId } = await book(world, { card, rememberCard: true });
  world.gateway.answerBankCheck(paymentId, true);
  await world.renter.get(`/payments/${paymentId}`);

  expect(await cardsOf(world.renter)).toMatchObject([{ last4: '0446' }]);
});

test('a card that is remembered twice is listed once', async () => {
  await rememberCard();
  await book(world, { rememberCard: true });
  expect(await cardsOf(world.renter)).toHaveLength(1);
});

test('a saved card pays with its security code alone', async () => {
  const card = await rememberCard();
  expect(await book(world, withSaved(card))).toMatchObject({
    state: 'reserved',
    card: { last4: '4242' },
  });
});

test('nobody can use or remove another’s card', async () => {
  const card = await rememberCard();
  const renter = await addRenter(world);

  expect(await refusalOf(book(world, { renter, ...withSaved(card) }))).toBe('not_found');
  expect(await refusalOf(renter.delete(`/me/cards/${card.id}`))).toBe('not_found');
});

test('a removed card leaves the gateway, even if that is down at first', async () => {
  const card = await rememberCard();
  world.gateway.before = () => Promise.reject(new Error('No answer'));
  await world.renter.delete(`/me/cards/${card.id}`);
  await world.runJobs();

  world.gateway.before = () => {};
  await world.advanceTimeAndRunJobs(HOUR);

  expect(await cardsOf(world.renter)).toEqual([]);
  expect(world.gateway.cards.size).toBe(0);
});

test('deleting the account removes its cards at the gateway', async () => {
  await rememberCard();
  await world.renter.delete('/me');
  await world.runJobs();
  expect(world.gateway.cards.size).toBe(0);
});
