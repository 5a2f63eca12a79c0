import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.join(__dirname, '../../..');
const copy = mkdtempSync(path.join(tmpdir(), 'paddlehatch-'));
const generated = (file) => readFileSync(path.join(copy, file), 'utf8');

function runExpo(command, settings) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
    cwd: copy,
    env: { ...process.env, NODE_ENV: undefined, CI: '1', EXPO_OFFLINE: '1', ...settings },
    stdio: 'pipe',
  });
}

// Prebuild writes the native projects without any native SDK. It edits the app, so it gets a copy.
beforeAll(() => {
  for (const part of ['app.config.js', 'index.js', 'package.json', 'assets', 'src/locales']) {
    cpSync(path.join(root, 'app', part), path.join(copy, part), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'));
  runExpo('prebuild --no-install', { PUBLIC_URL: 'https://api.example.com', BUILD_NUMBER: '42' });
});
afterAll(() => rmSync(copy, { recursive: true }));

test('Android asks for background location, the camera and notifications, and little else', () => {
  const declared = generated('android/app/src/main/AndroidManifest.xml')
    .match(/<uses-permission [^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);

  expect(declared.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    // Taking a photo needs this on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks for location, the camera and photos, each in our own words', () => {
  const plist = generated('ios/Paddlehatch/Info.plist');
  const prompts = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g)];

  expect(Object.fromEntries(prompts.map(([, name, firstWord]) => [name, firstWord]))).toEqual({
    Camera: 'Paddlehatch',
    LocationAlwaysAndWhenInUse: 'Paddlehatch',
    LocationWhenInUse: 'Paddlehatch',
    PhotoLibrary: 'Paddlehatch',
  });
});

test('iOS lets location and the alarm’s audio run in the background', () => {
  const [modes] = /UIBackgroundModes.*?<\/array>/s.exec(generated('ios/Paddlehatch/Info.plist'));
  expect(modes.match(/(?<=<string>)\w+/g)).toEqual(expect.arrayContaining(['location', 'audio']));
});

test('iOS lets our notifications through a Focus', () => {
  expect(generated('ios/Paddlehatch/Paddlehatch.entitlements')).toContain('time-sensitive');
});

test('iOS opens the server’s links in the app', () => {
  expect(generated('ios/Paddlehatch/Paddlehatch.entitlements')).toContain(
    'applinks:api.example.com',
  );
});

test('Android opens a door’s link in the app', () => {
  expect(generated('android/app/src/main/AndroidManifest.xml')).toMatch(
    /autoVerify="true".*?android:host="api.example.com" android:pathPattern="\/l\//s,
  );
});

test('iOS uses the scene life cycle', () => {
  expect(generated('ios/Paddlehatch/Info.plist')).toContain('UIApplicationSceneManifest');
});

test('both projects carry the build number', () => {
  expect(generated('ios/Paddlehatch/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
  expect(generated('android/app/build.gradle')).toMatch(/versionCode 42\b/);
});

test('the step that Xcode and Gradle run for a store build fails without PUBLIC_URL', () => {
  const step = 'export:embed --platform ios --dev false --bundle-output main.jsbundle';
  expect(() => runExpo(step, { PUBLIC_URL: undefined })).toThrow('Set PUBLIC_URL');
});
