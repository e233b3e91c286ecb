import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listenOnLoopback } from './loopback';
import type { ReceivedMail } from './routes.contract';

export interface Mailbox {
  url: string;
  /** Oldest first. */
  received: ReceivedMail[];
  /** Set it to see how the server copes with SMTP trouble. */
  state: 'up' | 'refusing' | 'silent';
  stop(): Promise<void>;
}

export const startMailbox = async (
  options: SMTPServerOptions = {},
): Promise<Mailbox> => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) => {
      if (mailbox.state !== 'silent') {
        done(
          mailbox.state === 'up'
            ? null
            : Object.assign(new Error('Try later'), { responseCode: 451 }),
        );
      }
    },
    onData: (stream, session, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          mailbox.received.push({ to: address, subject, text });
        }
        done();
      }, done);
    },
    ...options,
  });
  // A sender that hangs up mid-message is not the mailbox's problem.
  smtp.on('error', () => {});

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`,
    received: [],
    state: 'up',
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
  return mailbox;
};
