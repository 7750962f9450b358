import cors from 'cors';
import express, { type Express } from 'express';
import ipaddr from 'ipaddr.js';
import type { Mail } from '../src/auth/mailer.js';

/** Wraps the API with what only development needs: CORS for the browser preview, and the SMTP sink's mails. */
export function createDevApp(api: Express, mails: Mail[]): Express {
  const app = express().disable('x-powered-by');

  // Registered before CORS, so that no web page can read a sign-in code.
  app.get('/dev/mail', (request, response, next) => {
    const { remoteAddress } = request.socket;
    if (remoteAddress && ipaddr.process(remoteAddress).range() === 'loopback') response.json(mails);
    else next();
  });
  app.use(cors({ allowedHeaders: ['Authorization', 'Content-Type', 'X-Receipt'], maxAge: 600 }));
  app.use(api);
  return app;
}
