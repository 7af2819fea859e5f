import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Inbox {
  url: string;
  /** Set it to make the server refuse mail, never greet, or take a mail and never say so. */
  fault?: 'refuses' | 'never greets' | 'never confirms';
  /** The sign-in code in the last mail to that address. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

export function codeIn(mail: string): string | undefined {
  return /^\d{6}$/m.exec(mail)?.[0];
}

/** A real SMTP server on a free local port. */
export async function startInbox(): Promise<Inbox> {
  const lastMail = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, greet) {
      if (inbox.fault !== 'never greets') {
        greet(inbox.fault === 'refuses' ? new Error('Out of service') : undefined);
      }
    },
    async onData(stream, { envelope }, accept) {
      const mail = await text(stream);
      envelope.rcptTo.forEach(({ address }) => lastMail.set(address, mail));
      if (inbox.fault !== 'never confirms') {
        accept();
      }
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  const inbox: Inbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    codeFor(email) {
      const code = codeIn(lastMail.get(email) ?? '');
      if (!code) {
        throw new Error(`No code was mailed to ${email}`);
      }
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return inbox;
}
