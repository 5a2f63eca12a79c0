import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import {
  addBeach,
  book,
  CARD,
  createCaller,
  freshWorld,
  race,
  refusalOf,
  runScript,
} from '@paddlehatch/dev';

const world = freshWorld();
const stranger = () => createCaller(world.server.url);

async function signIn(typedEmail, typeCode = (code) => code) {
  await stranger().post('/sign-in-codes', { email: typedEmail });
  const code = typeCode(world.inbox.codeFor(world.inbox.mails.at(-1).to));
  const { token } = await stranger().post('/tokens', { email: typedEmail, code });
  return createCaller(world.server.url, token).get('/me');
}

function editProfile(changes, language = 'es-ES') {
  const profile = { name: 'Ana Ruiz', phone: '+34612345678', adults: 1, children: 0 };
  return world.renter
    .withHeaders({ 'Accept-Language': language })
    .put('/me', { ...profile, ...changes });
}

const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
const findBeaches = async (search) =>
  (await world.operator.get(`/beaches?search=${encodeURIComponent(search)}`)).beaches;

test.each([
  ['lena\u200b@example.com', 'lena@example.com'],
  ['lena＠example.com', 'lena@example.com'],
  ['lena@cañada.example', 'lena@cañada.example'],
  ['lena@xn--caada-pta.example', 'lena@cañada.example'],
  ['r&d@example.com', 'r&d@example.com'],
])('the address %j signs in as %s', async (typed, email) => {
  expect(await signIn(typed)).toMatchObject({ email });
});

test('a sign-in code can be typed in another script’s digits', async () => {
  expect(await signIn(world.renter.email, inArabicDigits)).toMatchObject({ id: world.renter.id });
});

test('a number that is not valid in the phone’s country needs its country code', async () => {
  expect(await refusalOf(editProfile({ phone: '612 34 56 78' }, 'en-GB'))).toBe('phone_invalid');
});

test('a phone number is read without its invisible characters', async () => {
  expect(await editProfile({ phone: '+34 \u202d655 12 34 56\u202c' })).toMatchObject({
    phone: '+34655123456',
  });
});

test('a name keeps its joiners, and is found with them', async () => {
  const name = 'علی\u200cرضا';
  await editProfile({ name });
  await book(world);
  const { rentals } = await world.operator.get(`/rentals?search=${encodeURIComponent(name)}`);
  expect(rentals).toMatchObject([{ renter: { name } }]);
});

test('a name with nothing to see is no name', async () => {
  expect(await refusalOf(editProfile({ name: '\u200b\u200d' }))).toBe('name_missing');
});

test('a card can be typed in another script’s digits', async () => {
  const card = { ...CARD, number: inArabicDigits(CARD.number), cvc: inArabicDigits('123') };
  expect(await book(world, { card })).toMatchObject({ card: { last4: '4242' } });
});

test('a card of a length that we do not know is passed to the gateway', async () => {
  await race([book(world, { card: { ...CARD, number: '4222222222222' } })]);
  expect(world.gateway.payments.size).toBe(1);
});

test.each(['aguilas', '\u200eAGUILAS\u200b '])('%j finds the beach Águilas', async (search) => {
  await addBeach(world, { name: 'Águilas' });
  expect(await findBeaches(search)).toMatchObject([{ name: 'Águilas' }]);
});

test('Águilas sorts under A', async () => {
  await addBeach(world, { name: 'Águilas' });
  expect(await findBeaches('')).toMatchObject([{ name: 'Águilas' }, { name: 'Cala Serena' }]);
});

test.each(['BST', 'IST', 'CET'])(
  'the abbreviation %s is refused, with an example',
  async (timeZone) => {
    await expect(addBeach(world, { timeZone })).rejects.toThrow('Europe/Madrid');
  },
);

test('coordinates can be given as a maps app writes them', async () => {
  expect(await addBeach(world, { lat: '36.52980° N', lon: '6.30210° W' })).toMatchObject({
    lat: 36.5298,
    lon: -6.3021,
  });
});

test('closing at 00:00 is closing at the end of the day', async () => {
  expect(await addBeach(world, { opensAt: '09:00', closesAt: '00:00' })).toMatchObject({
    closesAt: '24:00',
  });
});

test.each([
  ['UTF-16', Buffer.from('\ufeffTérminos', 'utf16le')],
  ['UTF-16 without its mark', Buffer.from('Terms', 'utf16le')],
  ['Windows-1252', Buffer.from('Términos', 'latin1')],
])('Terms in %s are not published', async (_encoding, bytes) => {
  const file = `${await mkdtemp(`${tmpdir()}/terms-`)}/terms.txt`;
  await writeFile(file, bytes);

  await expect(runScript('publishTerms', ['2', file], world.settings.databaseUrl)).rejects.toThrow(
    'Save it as UTF-8',
  );
  expect(await world.renter.get('/terms')).toMatchObject({ version: '1' });
});
