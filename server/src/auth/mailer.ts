import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

/** The mail server has neither taken nor refused the mail, so it may still arrive. */
export class SlowMailError extends Error {}

const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** In milliseconds. `answer` bounds the whole wait, well within the 20 s that a phone waits. */
const TIME_OUTS = { connection: 5_000, greeting: 8_000, answer: 10_000, silence: 20_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      requireTLS: !LOCAL_HOSTS.includes(new URL(url).hostname),
      dnsTimeout: TIME_OUTS.connection,
      connectionTimeout: TIME_OUTS.connection,
      greetingTimeout: TIME_OUTS.greeting,
      socketTimeout: TIME_OUTS.silence,
    },
    { from },
  );
  return {
    send: (mail) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new SlowMailError('The mail server is slow')),
          TIME_OUTS.answer,
        );
        transport
          .sendMail(mail)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}
