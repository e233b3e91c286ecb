import type { Command } from 'commander';
import { Problem } from '../../libs/problem';
import { readSettings } from '../../libs/settings';
import { loadEnvironment } from '../environment';
import { print } from '../output';

// How OpenSSL and the mailer each word a scheme that does not fit the port.
const WRONG_SCHEME = /wrong version number|Greeting never received/;

const sendTestMail = async (to: string): Promise<void> => {
  const settings = readSettings(await loadEnvironment());
  const smtp = (await import('../../libs/smtp.js')).openSmtp(settings);
  await smtp
    .send({
      to,
      subject: 'Sayworth can send mail',
      text: `Sign-in codes of ${settings.PUBLIC_URL} will come this way.`,
    })
    .catch(({ message }: Error) => {
      const hint = WRONG_SCHEME.test(message)
        ? '\nPort 465 takes smtps://, and port 587 takes smtp://.'
        : '';
      throw new Problem(`Cannot send by SMTP_URL: ${message.trim()}${hint}`);
    })
    .finally(smtp.close);
  print(`The mail server took a letter for ${to}. See that it arrives.`);
};

export const addMailCommand = (program: Command): Command =>
  program
    .command('test-mail')
    .description('send a letter now, or say why it cannot be sent')
    .argument('<email>', 'an address that you can read')
    .action(sendTestMail);
