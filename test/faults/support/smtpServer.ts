import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { waitUntil } from '@/test/support/waitUntil';

export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

export async function startSmtpServer() {
  const messages: { recipients: string[]; source: string }[] = [];
  let isDown = false;

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) => callback(isDown ? new Error('Service unavailable') : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    setDown: (value: boolean) => void (isDown = value),
    waitForMessage: (address: string) =>
      waitUntil(() => messages.find(({ recipients }) => recipients.includes(address))),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
