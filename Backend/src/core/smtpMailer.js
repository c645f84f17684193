import { SECOND_MS } from '@glowworm/domain/time';
import nodemailer from 'nodemailer';

// Short enough that a stalled mail server is reported before the app's own timeout.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer({ from, ...transportOptions }) {
  const transport = nodemailer.createTransport({
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    ...transportOptions,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({
        from: { name: 'Glowworm', address: from },
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
