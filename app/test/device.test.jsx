import './support/nativeModules';

import { StandInPhone } from '@paddlehatch/dev/app/StandInPhone';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform, Vibration } from 'react-native';

import { device } from '../src/device';

// The alarm sets a timer for the length of its sound.
jest.useFakeTimers();

const { alarm, camera, location, MapCanvas, network, notifications, photos, secrets } = device;

test('the stand-in device has the shape of the real one', () => {
  const shapeOf = (part) =>
    typeof part === 'object'
      ? Object.fromEntries(Object.entries(part).map(([name, inner]) => [name, shapeOf(inner)]))
      : typeof part;
  expect(shapeOf(new StandInPhone({}).device)).toEqual(shapeOf(device));
});

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the location permission %j reads as %s', async (permission, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);
  expect(await location.access()).toBe(access);
});

test('tracking neither pauses nor waits for movement, and runs as a foreground service', () => {
  location.startTracking({ title: 'On', body: 'Watching' });
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: Location.Accuracy.High,
    timeInterval: 30_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'On' },
  });
});

test('stopping tracking that never started asks nothing of the system', async () => {
  await location.stopTracking();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a fix with no accuracy counts as a poor one, and its time is rounded', async () => {
  const onFix = jest.fn();
  await location.watch(onFix);
  const deliver = Location.watchPositionAsync.mock.lastCall[1];
  deliver({ coords: { latitude: 1, longitude: 2, accuracy: null }, timestamp: 99.6 });
  expect(onFix).toHaveBeenCalledWith({ lat: 1, lon: 2, accuracyM: 1000, at: 100 });
});

test('notifications show and sound while the app is on screen', async () => {
  await notifications.prepare({ alarm: 'Alarms', reminder: 'Reminders' });
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('a reminder is handed to the system with its date', () => {
  notifications.show({ id: 'overdue', urgency: 'reminder', at: 5000 });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'overdue',
    trigger: { type: 'date', date: 5000, channelId: 'notice-1' },
  });
});

test('the notification whose tap started the app is passed on', () => {
  const content = { data: { link: 'paddlehatch://rental' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  expect(notifications.launchLink()).toBe('paddlehatch://rental');
});

test('the alarm vibrates, and plays when muted and off screen', async () => {
  await Promise.all([alarm.play('alarm'), jest.runAllTimersAsync()]);
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(Audio.createAudioPlayer().play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalled();
});

test.each([
  [{ trueHeading: 90.4, accuracy: 2 }, 90],
  [{ trueHeading: 90, accuracy: 1 }, null],
  [{ trueHeading: -1, accuracy: 3 }, null],
])('the compass reading %j is passed on as %s', async (reading, heading) => {
  const onHeading = jest.fn();
  await device.compass.watch(onHeading);
  Location.watchHeadingAsync.mock.lastCall[0](reading);
  expect(onHeading).toHaveBeenCalledWith(heading);
});

test('a battery level that is unknown is not low', async () => {
  expect(await device.battery.level()).toBeNull();
});

test('a secret stays readable while the phone is locked', async () => {
  await secrets.write('token', 'secret');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a large HEIC photo is shrunk and saved as JPEG', async () => {
  const assets = [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect(await photos.pick()).toMatchObject({ format: 'jpeg', base64: true });
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 1280 });
});

test('the connection is probed at our own server', () => {
  network.watch('https://paddlehatch.example/api/health', () => {});
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://paddlehatch.example/api/health',
  });
});

test('a system prompt over the app is not the screen going off', () => {
  const onChange = jest.fn();
  device.screen.watch(onChange);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('the link that started the app is passed on', async () => {
  expect(await device.system.launchLink()).toBe('paddlehatch://l/K7M2QX');
});

test('a phone with no region still gives its languages', () => {
  expect(device.system.preferences()).toMatchObject({
    languages: ['de', 'en-GB'],
    region: undefined,
  });
});

test('the viewfinder passes on the text of a QR code', () => {
  const onScan = jest.fn();
  render(<camera.Viewfinder torch onScan={onScan} />);
  fireEvent(screen.root, 'barcodeScanned', { data: 'K7M2QX' });
  expect(onScan).toHaveBeenCalledWith('K7M2QX');
});

const REGION = { latitude: 1, longitude: 2, latitudeDelta: 0.01, longitudeDelta: 0.01 };

test('the map starts from a camera on Android, and from a region on iOS', () => {
  render(<MapCanvas focus={REGION} pins={[]} />);
  const props = Object.keys(screen.UNSAFE_getByType('MapView').props);
  expect(props.filter((name) => /^(initial|onMap)/.test(name))).toEqual(
    Platform.select({
      android: ['initialCamera', 'onMapLoaded'],
      ios: ['initialRegion', 'onMapReady'],
    }),
  );
});

test('a pin is named, and its picture is a prop on Android and a child on iOS', () => {
  render(<MapCanvas focus={REGION} pins={[{ lat: 1, lon: 2, image: 7, label: 'Locker 1' }]} />);
  const { title, image, children } = screen.UNSAFE_getByType('Marker').props;
  const picture = Platform.select({ android: image, ios: children?.props.source });
  expect([title, picture]).toEqual(['Locker 1', 7]);
});

test('without a key there is a map on iOS only', () => {
  jest.isolateModules(() => {
    require('expo-constants').default.expoConfig.extra.hasAndroidMapsKey = false;
    expect(Boolean(require('../src/device/map').MapCanvas)).toBe(Platform.OS === 'ios');
  });
});
