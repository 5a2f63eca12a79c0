import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

// The preview page comes from Metro, which is another origin.
const ANY_ORIGIN = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-expose-headers': '*',
};

/**
 * The mobile network between a phone and the server, as a proxy that can be cut.
 * `beforeRequest` and `beforeReply` may wait to stall a call, or throw to lose it.
 */
export async function startMobileLink({ serverPort, port = 0, host = '127.0.0.1' }) {
  const link = {
    isUp: true,
    socketsUp: true,
    requests: [],
    replyBytes: 0,
    liveBytes: 0,
    beforeRequest() {},
    beforeReply() {},
  };
  const tunnels = new Set();

  async function forward(request, response) {
    if (!link.isUp) throw new Error('The link is cut');
    if (request.method === 'OPTIONS') return response.writeHead(204, ANY_ORIGIN).end();

    link.requests.push(`${request.method} ${request.url}`);
    await link.beforeRequest(request);
    const { method, url: path, headers } = request;
    const target = { host: '127.0.0.1', port: serverPort, method, path, headers, agent: false };
    const onward = http.request(target).on('error', () => response.destroy());
    const [reply] = await once(request.pipe(onward), 'response');
    await link.beforeReply(request);
    if (!link.isUp) throw new Error('The link was cut meanwhile');
    reply.on('data', (chunk) => (link.replyBytes += chunk.length));
    reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, ...ANY_ORIGIN }));
  }

  function tunnel(request, phone) {
    if (!link.isUp || !link.socketsUp) return phone.destroy();
    const onward = net.connect(serverPort, '127.0.0.1');
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    onward.on('data', (chunk) => (link.liveBytes += chunk.length));
    phone.pipe(onward).pipe(phone);

    function end() {
      tunnels.delete(end);
      phone.destroy();
      onward.destroy();
    }
    tunnels.add(end);
    for (const side of [phone, onward]) side.on('error', end).on('close', end);
  }

  const proxy = http.createServer((request, response) => {
    forward(request, response).catch(() => response.destroy());
  });
  await once(proxy.on('upgrade', tunnel).listen(port, host), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    openSockets: () => tunnels.size,
    cutSockets() {
      link.socketsUp = false;
      tunnels.forEach((end) => end());
    },
    cut() {
      link.isUp = false;
      link.cutSockets();
    },
    restore: () => Object.assign(link, { isUp: true, socketsUp: true }),
    close() {
      link.cut();
      proxy.close();
      proxy.closeAllConnections();
    },
  });
}
