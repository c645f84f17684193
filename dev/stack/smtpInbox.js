import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../config.js';

/** A real SMTP server that keeps what it receives. Port 0 picks a free port. */
export async function startSmtpInbox(port, serverOptions = {}) {
  const messages = [];
  let isDown = false;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onConnect: (session, callback) => callback(isDown ? new Error('Service not available') : null),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        session.envelope.rcptTo.forEach(({ address }) =>
          messages.unshift({ to: address, subject, text }),
        );
        callback();
      }, callback);
    },
    ...serverOptions,
  });
  server.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    /** Newest first. Without `address`, lists every message. */
    listMessages: (address) =>
      messages.filter(({ to }) => !address || to === address.trim().toLowerCase()),
    setDown(value) {
      isDown = value;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
