import { networkInterfaces } from 'node:os';

/** This machine's address on the local network, or undefined if it is on none. */
export function findLocalAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export async function canReach(url) {
  try {
    const response = await fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(3000) });
    return response.ok;
  } catch {
    return false;
  }
}
