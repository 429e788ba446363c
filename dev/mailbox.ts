import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  passcode: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  letters: ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it gets and passes nothing on. */
export async function openMailbox(options: SMTPServerOptions = {}, maxLetters = 500): Promise<Mailbox> {
  const letters: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const passcode = /\d{6,}/.exec(subject)?.[0] ?? '';
          letters.unshift({ to: envelope.rcptTo[0]?.address ?? '', subject, text, passcode });
          letters.splice(maxLetters);
          done();
        }, done);
    },
    ...options,
  });
  // Ignores a sender that disconnects.
  server.on('error', () => undefined);
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    letters,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
