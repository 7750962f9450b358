import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/auth/mailer.js';

interface SmtpSink {
  url: string;
  /** Newest first. */
  mails: Mail[];
  close: () => Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It keeps each mail in memory and delivers none. */
export async function startSmtpSink(onMail?: (mail: Mail) => void): Promise<SmtpSink> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
        mails.unshift(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP sink connection failed: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, mails, close: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
