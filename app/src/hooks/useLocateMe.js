import { useMutation } from '@tanstack/react-query';

import { freshPosition } from '../tracking/freshPosition';
import { useServices } from './useServices';

/** Asks for permission and takes one position. Its `data` is null if there was none to be had. */
export function useLocateMe(onFound) {
  const services = useServices();
  const { device, serverData } = services;

  return useMutation({
    async mutationFn() {
      await device.location.ask();
      await serverData.refetch('permissions');
      return (await device.location.access()) === 'granted' ? freshPosition(services) : null;
    },
    onSuccess: (position) => position && onFound(position),
  });
}
