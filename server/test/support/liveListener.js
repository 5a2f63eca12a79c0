import { HubConnectionBuilder, LogLevel } from '@microsoft/signalr';

/** Listens to the hub with Microsoft's own client, negotiation included. */
export async function listenLive(server, token) {
  const heard = { booking: [], beach: [], lockers: [], operations: [], alert: [], isClosed: false };
  const connection = new HubConnectionBuilder()
    .withUrl(`${server.url}/live`, { accessTokenFactory: () => token })
    .configureLogging(LogLevel.None)
    .build();
  for (const target of ['booking', 'beach', 'lockers', 'operations', 'alert']) {
    connection.on(target, (payload) => void heard[target].push(payload));
  }
  connection.onclose(() => (heard.isClosed = true));
  await connection.start();
  return heard;
}
