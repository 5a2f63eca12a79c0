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

/** Undefined at first. Like every query, it is read again on coming back from Settings. */
export function usePermissions() {
  const { device } = useServices();
  return useQuery({ queryKey: ['permissions'], queryFn: () => readPermissions(device) }).data;
}
