import { createTransport } from 'nodemailer';
import type { Config } from '../config/config.js';

export interface RenderedEmail {
  to: string;
  subject: string;
  html: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: RenderedEmail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}
