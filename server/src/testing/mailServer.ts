import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface MailServer {
  url: string;
  /** While true, every message is refused. */
  down: boolean;
  /** The messages to this address that were accepted, as they came over the wire. */
  lettersTo(address: string): string[];
  /** The code in the latest English message to this address. */
  codeFor(address: string): string;
  close(): Promise<void>;
}

export async function startMailServer(options: SMTPServerOptions = {}): Promise<MailServer> {
  const latest = new Map<string, string>();
  const accepted: { address: string; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
    onData(stream, { envelope }, done): void {
      void text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) latest.set(address, message);
        if (!mail.down)
          accepted.push(...envelope.rcptTo.map(({ address }) => ({ address, message })));
        done(mail.down ? new Error('Try later') : null);
      });
    },
  });
  // A client that distrusts the certificate hangs up in the handshake.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mail: MailServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    down: false,
    lettersTo: (to) =>
      accepted.filter(({ address }) => address === to).map(({ message }) => message),
    codeFor: (address) => /code is (\d+)/.exec(latest.get(address) ?? '')?.[1] ?? '',
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mail;
}
