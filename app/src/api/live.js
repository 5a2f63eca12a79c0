import { HttpTransportType, HubConnectionBuilder, LogLevel } from '@microsoft/signalr';

const LONGEST_PAUSE_MS = 15_000;

/**
 * Keeps a connection to the hub until `stop` is called. SignalR's own reconnecting skips the
 * first attempt and gives up after four, so the retries are ours.
 */
export function listenLive({ serverUrl, tokens, handlers, onUp, onDown }) {
  const connection = new HubConnectionBuilder()
    .withUrl(`${serverUrl}/live`, {
      accessTokenFactory: tokens.read,
      transport: HttpTransportType.WebSockets,
      skipNegotiation: true,
    })
    .configureLogging(LogLevel.None)
    .build();
  let isStopped = false;
  let failures = 0;
  let retryTimer;

  function dial() {
    connection.start().then(() => {
      failures = 0;
      onUp();
    }, dialLater);
  }

  function dialLater() {
    if (isStopped) return;
    onDown();
    // The random part keeps a whole beach from dialling in the same instant after a restart.
    const pause = Math.min(500 * 2 ** failures++, LONGEST_PAUSE_MS) * (1 + Math.random());
    retryTimer = setTimeout(dial, pause);
  }

  for (const [event, handle] of Object.entries(handlers)) {
    connection.on(event, (payload) => void handle(payload));
  }
  connection.onclose(dialLater);
  dial();

  return function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    connection.stop();
  };
}
