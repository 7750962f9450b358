import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createHttpServer } from './create-http-server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Starts `app` and returns its port. On SIGINT or SIGTERM, it stops accepting connections, waits for the requests in
 * progress, and calls `releaseResources`.
 */
export async function listenUntilSignal(
  app: Express,
  address: { host: string; port: number },
  releaseResources: () => Promise<unknown>,
): Promise<number> {
  const server: Server = createHttpServer(app).listen(address);
  await once(server, 'listening');

  const shutDown = () => {
    if (!server.listening) return;
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    server.close(() => void releaseResources());
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  return (server.address() as AddressInfo).port;
}
