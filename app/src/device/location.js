import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { colors } from '../theme';
import { permissionState } from './permission';

const TASK = 'distance-control';
const UNKNOWN_ACCURACY_M = 1000;

// Android would otherwise say nothing until the phone has moved 50 m.
const EVERY_FIX = { accuracy: Location.Accuracy.High, distanceInterval: 0 };

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy > 0 ? Math.round(coords.accuracy) : UNKNOWN_ACCURACY_M,
    at: Math.round(timestamp),
  };
}

export const location = {
  /** A permission state, or 'approximate' or 'switchedOff', which the system counts as granted. */
  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    const permission = await Location.getForegroundPermissionsAsync();
    const isPrecise =
      permission.ios?.accuracy === 'full' || permission.android?.accuracy === 'fine';
    return permission.granted && !isPrecise ? 'approximate' : permissionState(permission);
  },
  backgroundAccess: async () => permissionState(await Location.getBackgroundPermissionsAsync()),
  ask: () => Location.requestForegroundPermissionsAsync(),
  askForBackground: () => Location.requestBackgroundPermissionsAsync(),

  /** Fixes while the app is on screen. Resolves with `stop`. */
  async watch(onFix) {
    // Declining Google's dialog about accuracy would fail the watch, though GPS alone works.
    const options = { ...EVERY_FIX, timeInterval: 2000, mayShowUserSettingsDialog: false };
    const watcher = await Location.watchPositionAsync(options, (found) => onFix(toFix(found)));
    return () => watcher.remove();
  },

  /** Must be called as the app's entry module loads: the task can run with nothing mounted. */
  defineTask(onFixes) {
    TaskManager.defineTask(TASK, ({ data, error }) =>
      onFixes(error ? [] : data.locations.map(toFix)),
    );
  },

  /** Android refuses this unless the app is on screen. */
  startTracking({ title, body }) {
    return Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_FIX,
      timeInterval: 30_000,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.primary,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopTracking() {
    if (await TaskManager.isTaskRegisteredAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};

const LOWEST_USABLE_ACCURACY = 2;

export const compass = {
  /** Gives where the phone points in degrees from north, or null if unsure. Resolves with `stop`. */
  async watch(onHeading) {
    const watcher = await Location.watchHeadingAsync(({ trueHeading, accuracy }) => {
      const isUsable = trueHeading >= 0 && accuracy >= LOWEST_USABLE_ACCURACY;
      onHeading(isUsable ? Math.round(trueHeading) : null);
    });
    return () => watcher.remove();
  },
};
