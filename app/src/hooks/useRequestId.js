import { useRef } from 'react';

import { useServices } from './useServices';

/** Gives the same id while the same thing is sent again, and a new one once it was edited. */
export function useRequestId() {
  const { device } = useServices();
  const last = useRef({});

  return function requestIdFor(content) {
    const text = JSON.stringify(content);
    if (last.current.text !== text) last.current = { text, id: device.system.newId() };
    return last.current.id;
  };
}
