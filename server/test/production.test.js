import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { startMailInbox } from '../../dev/standIns/mailInbox.js';
import { SimulatedLocker } from '../../dev/standIns/simulatedLocker.js';
import { bodyOf, callerAt } from './support/callers.js';
import { createDatabase, runScript } from './support/database.js';
import { startHyperswitchPeer } from './support/hyperswitchPeer.js';
import { ENTRY_POINT, startServerProcess } from './support/serverProcess.js';
import { eventually } from './support/waiting.js';
import { BEACH, CARD, WHOLE_KIT } from './support/World.js';

let inbox;
let peer;
let server;
let relay;
let locker;

beforeAll(async () => {
  await installFromNothing();
  await setUpLocker(await signIn('olga@example.com'));
});

afterAll(async () => {
  relay?.unplug();
  await server?.stop('SIGKILL');
  peer?.close();
  await inbox?.close();
});

async function signIn(email) {
  const stranger = callerAt(server.url);
  await bodyOf(stranger.post('/sign-in-codes', { email }));
  const { token } = await bodyOf(stranger.post('/tokens', { email, code: inbox.codeFor(email) }));
  return callerAt(server.url, token);
}

async function installFromNothing() {
  const databaseUrl = await createDatabase(`${process.env.TEMPLATE_DATABASE}production`);
  const termsFile = `${await mkdtemp(`${tmpdir()}/terms-`)}/terms.txt`;
  await writeFile(termsFile, 'Paddle with care.');
  await runScript('migrate', [], databaseUrl);
  await runScript('addOperator', [' Olga@Example.com'], databaseUrl);
  await runScript('publishTerms', ['2027-01', termsFile], databaseUrl);

  inbox = await startMailInbox();
  peer = await startHyperswitchPeer();
  server = await startServerProcess({ databaseUrl, tokenSecret: randomUUID(), inbox, peer });
}

async function setUpLocker(operator) {
  const { id: beachId, lat, lon } = await bodyOf(operator.post('/beaches', BEACH));
  locker = await bodyOf(operator.post('/lockers', { beachId, lat, lon, name: 'Locker 1' }));
  relay = new SimulatedLocker(locker.relayUrl);
  relay.plugIn();
  await eventually(async () => (await bodyOf(operator.get(`/lockers/${locker.id}`))).doorClosed);
  await bodyOf(operator.put(`/beaches/${beachId}/flag`, { flag: 'green' }));
}

test('a new locker’s door label is a PDF of one page', async () => {
  const label = await (await fetch(`${server.url}/l/${locker.code}/label.pdf`)).text();
  expect(label.match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('a service that began as an empty database carries a whole rental, and stops cleanly', async () => {
  const renter = await signIn('ana@example.com');
  const party = { adults: 2, children: 1 };
  const details = { name: 'Ana Ruiz', phone: '+34612345678', termsVersion: '2027-01' };
  await bodyOf(renter.put('/me/registration', { ...details, ...party }));
  const slot = { lockerId: locker.id, startAt: null, hours: 1, weightConfirmed: true };
  const payment = { requestId: randomUUID(), priceCents: 1200, card: CARD };
  const { id } = await bodyOf(renter.post('/bookings', { ...slot, ...party, ...payment }));

  const position = { lat: locker.lat, lon: locker.lon, accuracyM: 5, at: new Date() };
  await bodyOf(renter.post(`/bookings/${id}/check-in`, { position }));
  await bodyOf(renter.post(`/bookings/${id}/positions`, { positions: [position] }));
  await bodyOf(renter.post(`/bookings/${id}/return`, { position, items: WHOLE_KIT }));
  relay.shutDoor();
  await eventually(async () => (await bodyOf(renter.get(`/bookings/${id}`))).state === 'returned');
  await eventually(() => inbox.mails.some((mail) => mail.subject === 'Your board is booked'));

  expect([...peer.payments.values()]).toMatchObject([{ amount: 1200, status: 'succeeded' }]);
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('without its settings the server names each one that is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, [ENTRY_POINT], { env: {} });
  expect(status).toBe(1);
  expect(String(stderr).match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PAYMENTS_URL',
    'PAYMENTS_API_KEY',
  ]);
});
