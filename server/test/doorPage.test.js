import { addLocker, freshWorld } from '@paddlehatch/dev';
import supertest from 'supertest';

const world = freshWorld();
const browse = (path) => supertest(world.server.url).get(path).accept('html');
const readDoorPage = async ({ code } = world.locker) =>
  (await browse(`/l/${code.toLowerCase()}`)).text;

test.each([
  '€12',
  'Green flag',
  'Available now',
  'Open day and night',
  'Dry bag',
  'tel:+34600111222',
])('a door’s page shows %s', async (fact) => {
  expect(await readDoorPage()).toContain(fact);
});

test('under a red flag it is not available', async () => {
  await world.beach.setFlag('red');
  expect(await readDoorPage()).not.toContain('Available now');
});

test('it hands over to the app, and its names stay text', async () => {
  const locker = await addLocker(world, { name: '<script>' });
  const page = await readDoorPage(locker);

  expect(page).toContain(`href="paddlehatch://l/${locker.code}"`);
  expect(page).not.toContain('<script>');
});

test('it has a button for each store that is set', async () => {
  world.settings.apps.appStoreUrl = 'https://store.example/ios';
  expect((await readDoorPage()).match(/App Store|Google Play/g)).toEqual(['App Store']);
});

test('an unknown door gets a page that says so', async () => {
  expect(await browse('/l/NOSUCHDOOR')).toMatchObject({ status: 404, type: 'text/html' });
});

test.each([
  ['apple-app-site-association', { iosAppId: 'ABCDE12345.com.example' }, 'ABCDE12345.com.example'],
  ['assetlinks.json', { androidPackage: 'com.example', androidFingerprints: ['AA:BB'] }, 'AA:BB'],
])('%s is served as JSON once it is set up', async (file, apps, identity) => {
  expect(await browse(`/.well-known/${file}`)).toMatchObject({ status: 404 });
  Object.assign(world.settings.apps, apps);
  expect(await browse(`/.well-known/${file}`)).toMatchObject({
    type: 'application/json',
    text: expect.stringContaining(identity),
  });
});
