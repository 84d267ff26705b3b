import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { type ReceivedEmail, renderMailboxPage } from './renderMailboxPage.js';

interface MailboxOptions {
  /** The interface that the page listens on. SMTP listens on loopback only. */
  bindHost: string | undefined;
  pagePort: number;
  smtpPort: number;
}

async function parseEmail(source: Buffer, to: string): Promise<ReceivedEmail> {
  const { subject = '', text = '', html } = await simpleParser(source);
  const links = text.match(/\b[a-z]+:\/\/\S+/g) ?? [];
  return { to, subject, text, html: html || '', links };
}

/** Accepts every email and keeps it in memory, newest first. Nothing is forwarded. */
export async function startMailbox({ bindHost, pagePort, smtpPort }: MailboxOptions) {
  const emails: ReceivedEmail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => parseEmail(source, envelope.rcptTo[0]?.address ?? ''))
        .then((email) => {
          emails.unshift(email);
          callback();
        }, callback);
    },
  });

  const page = express();
  page.get('/', (_request, response) => response.send(renderMailboxPage({ emails })));
  page.get('/emails', (_request, response) => response.json(emails));

  await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
  const pageServer = page.listen({ port: pagePort, host: bindHost });
  await once(pageServer, 'listening');

  function close(): void {
    smtpServer.close();
    pageServer.close();
  }

  return { emails, close };
}
