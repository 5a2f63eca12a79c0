import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export async function readPermissions({ location, notifications, camera }) {
  return {
    location: await location.access(),
    background: await location.backgroundAccess(),
    notifications: await notifications.access(),
    camera: await camera.access(),
  };
}

/** Shows the system's prompt for each permission that it will still ask about. */
export async function askForPermissions({ device, serverData, tracker }) {
  await device.location.ask();
  await device.notifications.ask();
  await device.camera.ask();
  // Last, because Android leaves the app for its own settings page to ask this.
  if ((await device.location.access()) === 'granted') await device.location.askForBackground();
  await Promise.all([serverData.refetch('permissions'), tracker.matchBooking()]);
}

/** Undefined at first. Like every query, it is read again on coming back from Settings. */
export function usePermissions() {
  const { device } = useServices();
  return useQuery({ queryKey: ['permissions'], queryFn: () => readPermissions(device) }).data;
}
