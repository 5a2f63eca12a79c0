import ipaddr from 'ipaddr.js';

/** Whom a limit by IP address counts. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf({ ip }) {
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
