import { once } from 'node:events';
import net from 'node:net';
import { afterAll } from 'vitest';

/** Forwards a loopback port to the host of `targetUrl`. `stop` drops and refuses connections until `restart`. */
export async function startTcpProxy(targetUrl, defaultPort = undefined) {
  const target = new URL(targetUrl);
  const sockets = new Set<net.Socket>();
  const server = net.createServer((clientSocket) => {
    const targetSocket = net.connect(Number(target.port || defaultPort), target.hostname);
    for (const [source, destination] of [
      [clientSocket, targetSocket],
      [targetSocket, clientSocket],
    ]) {
      sockets.add(source);
      source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
      source.pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as net.AddressInfo;
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  // The port stays bound during an outage, so that no other process can take it.
  let isStopped = false;
  server.on('connection', (socket) => isStopped && socket.resetAndDestroy());
  afterAll(() => void server.close());

  return {
    url: proxyUrl.href,
    stop() {
      isStopped = true;
      for (const socket of sockets) socket.destroy();
    },
    restart() {
      isStopped = false;
    },
  };
}
