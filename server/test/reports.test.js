import { randomUUID } from 'node:crypto';

import {
  addRenter,
  atOnce,
  cameraPhoto,
  freshWorld,
  goOut,
  refusalOf,
  signInAs,
} from '@paddlehatch/dev';
import sharp from 'sharp';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await goOut(world);
});
const report = (changes) => booking.report({ category: 'damage', text: 'A crack', ...changes });

test('a report that is sent three times is filed once', async () => {
  const requestId = randomUUID();
  await atOnce(3, () => report({ requestId }));
  expect(await world.operator.openReports()).toHaveLength(1);
});

test('500 characters fit, emoji too, and 501 do not', async () => {
  expect(await report({ text: '🌊'.repeat(500) })).toMatchObject({ status: 'open' });
  expect(await refusalOf(report({ text: 'a'.repeat(501) }))).toBe('report_too_long');
});

test('text stays text', async () => {
  const text = `'); DROP TABLE reports; -- <b>{{x}}</b>\nsecond line`;
  await report({ text });
  expect(await world.operator.openReports()).toMatchObject([{ text }]);
});

test('a photo is shrunk and loses its metadata', async () => {
  const { id } = await report({ photo: await cameraPhoto({ width: 3200, height: 2400 }) });
  const stored = await sharp(await world.renter.get(`/reports/${id}/photo`)).metadata();
  expect([stored.width, stored.exif]).toEqual([1600, undefined]);
});

test('a photo is served to its author and to operators only', async () => {
  const { id } = await report({ photo: await cameraPhoto() });
  const callers = [world.renter, world.operator, await addRenter(world)];
  const answers = await Promise.all(
    callers.map((caller) => caller.send('get', `/reports/${id}/photo`)),
  );
  expect(answers.map((answer) => answer.status)).toEqual([200, 200, 404]);
});

test.each([
  ['text', btoa('not a picture'), 'photo_unreadable'],
  [
    'an SVG',
    btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'photo_unreadable',
  ],
  ['over 3 MB', 'A'.repeat(4_000_004), 'photo_too_large'],
  ['over the body’s limit', 'A'.repeat(5_000_000), 'request_too_large'],
])('a photo that is %s is refused', async (_name, photo, code) => {
  expect(await refusalOf(report({ photo }))).toBe(code);
});

test('another renter cannot report on this booking', async () => {
  const body = { requestId: randomUUID(), bookingId: booking.id, category: 'other' };
  expect(await refusalOf((await addRenter(world)).post('/reports', body))).toBe('not_found');
});

test('a passer-by can report on a locker', async () => {
  const body = { requestId: randomUUID(), lockerId: world.locker.id, category: 'locker_fault' };
  await (await addRenter(world)).post('/reports', body);
  expect(await world.operator.openReports()).toMatchObject([
    { bookingId: null, lockerName: 'Locker 1' },
  ]);
});

test('the operator sees who had the kit before', async () => {
  await booking.bringBack();
  const next = await goOut(world, { renter: await addRenter(world, { name: 'Noor' }) });
  await next.report({ category: 'missing_item', items: ['leash'] });

  expect(await world.operator.openReports()).toMatchObject([
    { renter: { name: 'Noor' }, previousRental: { id: booking.id, renter: { name: 'Ana Ruiz' } } },
  ]);
});

test('resolving a report takes it and its alert off the lists', async () => {
  const { id } = await report({ category: 'safety' });
  await world.operator.post(`/reports/${id}/resolve`);
  await world.runJobs();
  expect([...(await world.operator.openReports()), ...(await world.operator.openAlerts())]).toEqual(
    [],
  );
});

test('an account that has not registered cannot report', async () => {
  const body = { requestId: randomUUID(), lockerId: world.locker.id, category: 'safety' };
  expect(await refusalOf((await signInAs(world, 'new@example.com')).post('/reports', body))).toBe(
    'not_registered',
  );
});

test('a reporter’s later safety report updates their open alert', async () => {
  await report({ category: 'safety', text: 'Jellyfish' });
  await report({ category: 'safety', text: 'Many jellyfish' });
  expect(await world.operator.openAlerts()).toMatchObject([{ reportText: 'Many jellyfish' }]);
});

test('another reporter’s safety report has an alert of its own', async () => {
  await report({ category: 'safety' });
  await (
    await addRenter(world)
  ).post('/reports', { requestId: randomUUID(), lockerId: world.locker.id, category: 'safety' });
  expect(await world.operator.openAlerts()).toHaveLength(2);
});

test('a picture that would fill the memory is refused', async () => {
  const png = await sharp({
    create: { width: 4100, height: 4100, channels: 3, background: 'teal' },
  })
    .png({ progressive: true })
    .toBuffer();
  expect(await refusalOf(report({ photo: png.toString('base64') }))).toBe('photo_too_many_pixels');
});
