import type { Request, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // A pg error carries the failing row in `detail`, and a pool error carries its client.
  return pino({ level, redact: { paths: ['err.detail', 'err.client'], remove: true } }, destination);
}

/** Logs the method, path and status only: headers hold tokens and receipts, and query strings hold locations. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
    },
  });
}
