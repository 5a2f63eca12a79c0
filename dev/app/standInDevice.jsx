import { dateInput } from '@paddlehatch/rules';
import { useEffect, useState } from 'react';
import { Text, TextInput } from 'react-native';

import { StandInAreaMap } from './StandInAreaMap';
import { StandInMap } from './StandInMap';

function StandInDatePicker({ value, onPick }) {
  return (
    <TextInput
      aria-label="Calendar"
      autoFocus
      defaultValue={value}
      onChangeText={(text) => dateInput.safeParse(text).success && onPick(text)}
      style={{ padding: 12, borderWidth: 1 }}
    />
  );
}

/** The shape of app/src/device, acting on a StandInPhone. */
export function standInDevice(phone) {
  const permission = (name) => ({
    access: async () => phone.permissions[name],
    async ask() {
      if (phone.permissions[name] === 'askable') phone.permissions[name] = phone.answers[name];
    },
  });

  const onDisk = (folder) => ({
    read: async (key) => JSON.parse(phone.disk[folder + key] ?? null),
    write: async (key, value) => void (phone.disk[folder + key] = JSON.stringify(value)),
    remove: async (key) => void delete phone.disk[folder + key],
  });

  async function openPage(url) {
    phone.pagesOpened.push(url);
    phone.onOpenPage?.(url);
  }

  function Viewfinder({ onScan }) {
    useEffect(() => phone.listen('scan', onScan), [onScan]);
    return (
      <Text
        onPress={() => phone.scan(phone.doorLink)}
        style={{ position: 'absolute', padding: 60, color: 'white' }}>
        Tap to scan
      </Text>
    );
  }

  function MapCanvas({ showsUser, ...map }) {
    const [position, setPosition] = useState(phone.position);
    useEffect(() => phone.listen('fix', setPosition), []);
    return <StandInMap {...map} user={showsUser && position} />;
  }

  return {
    MapCanvas,
    DatePicker: StandInDatePicker,
    storage: onDisk('storage/'),
    secrets: onDisk('secrets/'),
    browser: { open: openPage, openBankCheck: openPage },
    camera: { ...permission('camera'), Viewfinder },
    AreaMapCanvas: StandInAreaMap,
    alarm: { play: async (tone) => void phone.sounds.push(tone), silence() {} },
    speech: { say: async (text) => void phone.sounds.push(text), stop() {} },
    battery: { level: async () => phone.battery },
    compass: {
      async watch(onHeading) {
        onHeading(phone.heading);
        return phone.listen('heading', onHeading);
      },
    },
    haptics: {
      success: async () => void phone.haptics.push('success'),
      warning: async () => void phone.haptics.push('warning'),
    },
    screen: { isOn: () => phone.isScreenOn, watch: (onChange) => phone.listen('screen', onChange) },

    photos: {
      pick: async () => phone.photo,
      async take() {
        if (phone.permissions.camera !== 'granted') throw new Error('No camera permission');
        return phone.photo;
      },
    },

    network: {
      watch(_probeUrl, onChange) {
        onChange(phone.isOnline);
        return phone.listen('network', onChange);
      },
    },

    location: {
      ...permission('location'),
      backgroundAccess: permission('background').access,
      askForBackground: permission('background').ask,
      defineTask: (onFixes) => phone.listen('task', onFixes),
      async watch(onFix) {
        [phone.rememberedFix, phone.currentFix()].filter(Boolean).forEach((fix) => onFix(fix));
        return phone.listen('fix', onFix);
      },
      async startTracking() {
        // As on Android.
        if (!phone.isScreenOn || !phone.canTrack) throw new Error('Tracking cannot start');
        phone.isTracking = true;
      },
      stopTracking: async () => void (phone.isTracking = false),
    },

    notifications: {
      ...permission('notifications'),
      async prepare() {},
      async show(notification) {
        const {
          id,
          everySeconds,
          at = everySeconds && phone.now() + everySeconds * 1000,
        } = notification;
        // As on iOS.
        if (everySeconds < 60) throw new Error('A notification repeats once a minute at most');
        if (at) phone.scheduled.set(id, { ...notification, at });
        else phone.notify(notification);
      },
      async withdraw(id) {
        phone.scheduled.delete(id);
        phone.tray.delete(id);
      },
      withdrawAll: async () => phone.scheduled.clear(),
      launchLink: () => undefined,
      watchTaps: (onTap) => phone.listen('tap', onTap),
    },

    system: {
      now: () => phone.now(),
      newId: () => phone.newId(),
      every: (_intervalMs, onTick) => phone.listen('timer', onTick),
      confirm: (question) => phone.onQuestion(question),
      share: (message) => phone.shared.push(message),
      call: (number) => phone.dialled.push(number),
      openSettings: () => (phone.settingsOpened += 1),
      preferences: () => ({
        languages: phone.languages,
        region: phone.region,
        currency: 'EUR',
        timeZone: 'Europe/Madrid',
      }),
      launchLink: async () => phone.launchLink ?? null,
      watchLinks: (onLink) => phone.listen('link', onLink),
    },
  };
}
