import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { createNotFoundError, handleError } from './http/errors.js';
import { createRequestLogger } from './logger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  // Responses are either not stored or immutable, so hashing each body would gain nothing.
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  // Credentials travel in headers, never in cookies, so a page on another origin can embed only public responses.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'private, no-store');
    next();
  });

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => route.handleRequest(request, response, dependencies));
  }

  app.use((_request, _response, next) => next(createNotFoundError('route')));
  app.use(handleError);
  return app;
}
