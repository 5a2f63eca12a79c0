import './support/nativeModules';

import { freshWorld, goOut } from '@paddlehatch/dev';
import { setAudioModeAsync } from 'expo-audio';
import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createTokenStorage } from '../src/api/tokenStorage';
import { secrets, storage } from '../src/device/storage';

const world = freshWorld();

// The tracker's timer would otherwise run for as long as the rental does.
const intervals = jest.spyOn(globalThis, 'setInterval');
afterAll(() => intervals.mock.results.forEach(({ value }) => clearInterval(value)));

test('with nothing mounted, the real entry point turns a fix into an alarm and an upload', async () => {
  const booking = await goOut(world);
  await createTokenStorage({ secrets, storage }).write(world.renter.token);
  await storage.write('rental', { booking: await booking.reload() });
  await storage.write('serverAhead', world.clock.now() - Date.now());
  Constants.expoConfig.extra.serverUrl = world.server.url;
  // iOS may refuse to start audio off screen.
  setAudioModeAsync.mockRejectedValue(new Error('Refused'));

  require('../index');
  const [[, runTask]] = defineTask.mock.calls;
  const { lat: latitude, lon: longitude } = world.locker.positionAt(520);
  const found = { coords: { latitude, longitude, accuracy: 6.4 }, timestamp: Date.now() + 0.4 };
  await runTask({ data: { locations: [found] } });

  expect(scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { title: 'Turn back now', sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'alarm-1' },
  });
  expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'out_of_range' }]);
});
