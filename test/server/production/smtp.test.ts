import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { devEnvironment } from '../../../dev/environment';
import { startMailbox } from '../../../dev/mailbox';
import { ROOT } from '../../../dev/paths';
import { issueCertificate } from '../../support/certificate';
import { scratchFolder } from '../cli/command';

const { cert, key, certFile } = issueCertificate(scratchFolder());
const PASSWORD = 'p@ss/w#rd+';

describe.each(['smtps', 'smtp'])('%s://', scheme => {
  const startSecureMailbox = async () => {
    const logins = [];
    const mailbox = await startMailbox({
      cert,
      key,
      secure: scheme === 'smtps',
      disabledCommands: [],
      onAuth: ({ username, password }, { secure }, done) => {
        logins.push({ username, password, secure });
        done(null, { user: username });
      },
    });
    onTestFinished(mailbox.stop);
    const url = `${scheme}://ida%40example.com:${encodeURIComponent(PASSWORD)}@${new URL(mailbox.url).host}`;
    // Node reads its extra authorities only as a process starts.
    const testMail = (env = {}) =>
      promisify(execFile)(
        process.execPath,
        ['--import', 'tsx', 'server/cli/main.ts', 'test-mail', 'a@example.com'],
        {
          cwd: ROOT,
          env: {
            ...devEnvironment('http://localhost', 'postgres://unused', url),
            ...env,
          },
        },
      );
    return { logins, received: mailbox.received, testMail };
  };

  test('the login and the letter go by TLS', async () => {
    const { logins, received, testMail } = await startSecureMailbox();
    await testMail({ NODE_EXTRA_CA_CERTS: certFile });

    expect(logins).toEqual([
      { username: 'ida@example.com', password: PASSWORD, secure: true },
    ]);
    expect(received).toMatchObject([{ to: 'a@example.com' }]);
  });

  test('an unknown certificate gets no login, and is named as the cause', async () => {
    const { logins, testMail } = await startSecureMailbox();

    await expect(testMail()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('SMTP_URL: self-signed certificate'),
    });
    expect(logins).toEqual([]);
  });
});
