// What the app asks of the phone itself.
import { isUsablePosition } from '@paddlehatch/rules';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../stores/services';
import { freshPosition } from '../tracking/freshPosition';

const deviceKeys = {
  battery: ['battery'],
  permissions: ['permissions'],
  reducedMotion: ['reducedMotion'],
};

export async function readPermissions({ location, notifications, camera }) {
  return {
    location: await location.access(),
    background: await location.backgroundAccess(),
    notifications: await notifications.access(),
    camera: await camera.access(),
  };
}

/** Undefined at first. Like every query, it is read again on coming back from Settings. */
export function usePermissions() {
  const { device } = useServices();
  return useQuery({ queryKey: deviceKeys.permissions, queryFn: () => readPermissions(device) })
    .data;
}

function useRereadPermissions() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: deviceKeys.permissions });
}

/** Returns a function that shows the system's prompt for each permission that it still asks about. */
export function useAskForPermissions() {
  const { device, tracker } = useServices();
  const rereadPermissions = useRereadPermissions();
  return async () => {
    await device.location.ask();
    await device.notifications.ask();
    await device.camera.ask();
    // Last, because Android leaves the app for its own settings page to ask this.
    if ((await device.location.access()) === 'granted') await device.location.askForBackground();
    await Promise.all([rereadPermissions(), tracker.syncTracking()]);
  };
}

/** Asks for permission and takes one position. Its `data` is null if there was none to be had. */
export function useLocateMe(onFound) {
  const { device, clock, timeouts } = useServices();
  const rereadPermissions = useRereadPermissions();
  return useMutation({
    async mutationFn() {
      await device.location.ask();
      await rereadPermissions();
      if ((await device.location.access()) !== 'granted') return null;
      const position = await freshPosition({ device, clock, timeouts });
      return isUsablePosition(position, clock.now()) ? position : null;
    },
    onSuccess(position) {
      if (position) onFound(position);
    },
  });
}

export function useAskForCamera() {
  const { device } = useServices();
  return useMutation({ mutationFn: device.camera.ask, onSettled: useRereadPermissions() });
}

/** Takes 'camera' or 'library'. */
export function useChoosePhoto({ onSuccess }) {
  const { device } = useServices();
  const rereadPermissions = useRereadPermissions();
  return useMutation({
    onSuccess,
    async mutationFn(source) {
      if (source === 'library') return device.photos.pick();
      await device.camera.ask();
      await rereadPermissions();
      return device.photos.take();
    },
  });
}

export function useReducedMotion() {
  const { data } = useQuery({
    queryKey: deviceKeys.reducedMotion,
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  });
  return Boolean(data);
}

/** From 0 to 1, or null while it is not known. */
export function useBatteryLevel() {
  const { device } = useServices();
  return useQuery({ queryKey: deviceKeys.battery, queryFn: device.battery.level }).data ?? null;
}
