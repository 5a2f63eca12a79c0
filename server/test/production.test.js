import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import {
  BEACH,
  CARD,
  createCaller,
  createDatabase,
  ENTRY_POINT,
  eventually,
  runScript,
  startHyperswitchPeer,
  startServerProcess,
  testDatabaseName,
  WHOLE_KIT,
} from '@paddlehatch/dev';

import { startMailInbox } from '../../dev/standIns/mailInbox.js';
import { SimulatedLocker } from '../../dev/standIns/simulatedLocker.js';

let inbox;
let peer;
let server;
let relay;
let locker;
let operator;

async function signIn(email) {
  const stranger = createCaller(server.url);
  await stranger.post('/sign-in-codes', { email });
  const { token } = await stranger.post('/tokens', { email, code: inbox.codeFor(email) });
  return createCaller(server.url, token);
}

async function installFromNothing() {
  const databaseUrl = await createDatabase(testDatabaseName());
  const termsFile = `${await mkdtemp(`${tmpdir()}/terms-`)}/terms.txt`;
  await writeFile(termsFile, 'Paddle with care.');
  await runScript('migrate', [], databaseUrl);
  await runScript('addOperator', [' Olga@Example.com'], databaseUrl);
  await runScript('publishTerms', ['2027-01', termsFile], databaseUrl);

  inbox = await startMailInbox();
  peer = await startHyperswitchPeer();
  server = await startServerProcess({ databaseUrl, tokenSecret: randomUUID(), inbox, peer });
}

async function labelTextFor(name) {
  await operator.put(`/lockers/${locker.id}`, { ...locker, name });
  const response = await fetch(`${server.url}/l/${locker.code}/label.pdf`);
  const input = Buffer.from(await response.arrayBuffer());
  return spawnSync(process.execPath, ['server/test/support/printPdfText.js'], {
    input,
    encoding: 'utf8',
  }).stdout;
}

async function setUpLocker() {
  operator = await signIn('olga@example.com');
  const { id: beachId, lat, lon } = await operator.post('/beaches', BEACH);
  locker = await operator.post('/lockers', { beachId, lat, lon, name: 'Locker 1' });
  relay = new SimulatedLocker(locker.relayUrl);
  relay.plugIn();
  await eventually(async () => (await operator.get(`/lockers/${locker.id}`)).doorClosed);
  await operator.put(`/beaches/${beachId}/flag`, { flag: 'green' });
}

describe('a service that began as an empty database', () => {
  beforeEach(async () => {
    await installFromNothing();
    await setUpLocker();
  });

  afterEach(async () => {
    relay?.unplug();
    await server?.stop('SIGKILL');
    peer?.close();
    await inbox?.close();
  });

  test('carries a whole rental', async () => {
    const renter = await signIn('ana@example.com');
    const party = { adults: 2, children: 1 };
    const details = { name: 'Ana Ruiz', phone: '+34612345678', termsVersion: '2027-01' };
    await renter.put('/me/registration', { ...details, ...party });
    const slot = { lockerId: locker.id, startAt: null, hours: 1, weightConfirmed: true };
    const payment = { requestId: randomUUID(), priceCents: 1200, card: CARD };
    const { id } = await renter.post('/bookings', { ...slot, ...party, ...payment });

    const position = { lat: locker.lat, lon: locker.lon, accuracyM: 5, at: new Date() };
    await renter.post(`/bookings/${id}/check-in`, { position });
    await renter.post(`/bookings/${id}/positions`, { positions: [position] });
    await renter.post(`/bookings/${id}/return`, { position, items: WHOLE_KIT });
    relay.shutDoor();
    await eventually(async () => (await renter.get(`/bookings/${id}`)).state === 'returned');
    await eventually(() => inbox.mails.some((mail) => mail.subject === 'Your board is booked'));

    expect([...peer.payments.values()]).toMatchObject([{ amount: 1200, status: 'succeeded' }]);
  });

  test('prints a door label of one page', async () => {
    const response = await fetch(`${server.url}/l/${locker.code}/label.pdf`);
    expect((await response.text()).match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  test.each([
    ['Taquilla chiringuito 2', 'Taquilla chiringuito 2'],
    ['ตู้ 7', '7'],
  ])('prints the name “%s” on a label as “%s”', async (name, printed) => {
    expect(await labelTextFor(name)).toContain(`H ${printed} Cala Serena`);
  });

  test('stops cleanly', async () => {
    expect(await server.stop('SIGTERM')).toBe(0);
  });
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
