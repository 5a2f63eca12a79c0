import { randomUUID } from 'node:crypto';

/** The token is what admits a socket, so no process needs to remember these ids. */
export function negotiate(_req, res) {
  res.json({
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
  });
}
