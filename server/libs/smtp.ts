import { createTransport } from 'nodemailer';
import { isLoopback } from './addresses';
import type { Settings } from './settings';

/** Plain text, so nothing that a person wrote can become markup. */
export interface Message {
  to: string;
  subject: string;
  text: string;
}

interface Smtp {
  send(message: Message & { messageId?: string }): Promise<unknown>;
  close(): void;
}

export const SMTP_CONNECTIONS = 5;
const TIMEOUT_MS = 10_000;

export const openSmtp = ({ SMTP_URL, MAIL_FROM }: Settings): Smtp => {
  const transport = createTransport(
    {
      url: SMTP_URL,
      // Without it, a server that offers no STARTTLS would get codes in the clear.
      requireTLS: !isLoopback(new URL(SMTP_URL).hostname),
      pool: true,
      maxConnections: SMTP_CONNECTIONS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: { name: 'Sayworth', address: MAIL_FROM } },
  );
  return {
    send: message => transport.sendMail(message),
    close: () => transport.close(),
  };
};
