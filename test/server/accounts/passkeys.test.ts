import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { createAuthenticator } from '../../support/authenticator';
import { withServer } from '../../support/server';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const refused = { status: 400, code: 'passkey_refused' };

const server = withServer({
  env: {
    APPLE_APP_IDS: 'TEAM123456.com.sayworth',
    ANDROID_CERT_SHA256: `${FINGERPRINT}, ${'0a'.repeat(32)}`,
  },
});

const signIn = body => server.call(accountRoutes.signInWithPasskey, { body });

const memberWithPasskey = async (origin?) => {
  const member = await server.signIn();
  const passkey = createAuthenticator(server, origin);
  return { member, passkey, saved: await passkey.addTo(member) };
};

test('the association files come from the settings', async () => {
  const read = async file =>
    (await fetch(`${server.url}/.well-known/${file}`)).json();
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.com.sayworth'] },
  });
  expect(await read('assetlinks.json')).toMatchObject(
    [FINGERPRINT, Array(32).fill('0A').join(':')].map(fingerprint => ({
      relation: expect.arrayContaining([
        'delegate_permission/common.get_login_creds',
      ]),
      target: {
        package_name: 'com.sayworth',
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
});

test.each([
  ['iOS', 'https://localhost'],
  ['Android', ANDROID_ORIGIN],
])('a passkey made on %s signs its member in', async (_platform, origin) => {
  const { member, passkey } = await memberWithPasskey(origin);
  const { token } = await signIn(await passkey.answer());
  expect(decodeJwt(token).sub).toBe(member.id);
  expect((await member.call(accountRoutes.passkeys)).items).toMatchObject([
    { deviceName: 'Test phone', lastUsedAt: expect.any(String) },
  ]);
});

test('a challenge works once, for five minutes', async () => {
  const { passkey } = await memberWithPasskey();
  const [answer, late] = [await passkey.answer(), await passkey.answer()];
  await signIn(answer);
  await expect(signIn(answer)).rejects.toMatchObject(refused);
  await server.advance({ minutes: 5 });
  await expect(signIn(late)).rejects.toMatchObject(refused);
});

test('another app, a locked phone, another key and noise are refused', async () => {
  const { passkey } = await memberWithPasskey();
  const otherKey = await createAuthenticator(server).answer();
  const noise = await passkey.answer();
  otherKey.credential.id = noise.credential.id;
  noise.credential.response.clientDataJSON = 'AAAA';
  for (const answer of [
    await passkey.answer({ from: 'android:apk-key-hash:other' }),
    await passkey.answer({ unlocked: false }),
    otherKey,
    noise,
  ]) {
    await expect(signIn(answer)).rejects.toMatchObject(refused);
  }
});

test('only its member can hold or remove a passkey, and then it stops working', async () => {
  const { member, passkey, saved } = await memberWithPasskey();
  const other = await server.signIn();
  const params = { id: saved.id };
  await expect(passkey.addTo(other)).rejects.toMatchObject(refused);
  await expect(
    other.call(accountRoutes.removePasskey, { params }),
  ).rejects.toMatchObject({ status: 404 });
  await member.call(accountRoutes.removePasskey, { params });
  await expect(signIn(await passkey.answer())).rejects.toMatchObject(refused);
});

test('the eleventh passkey is refused before the phone makes it', async () => {
  const member = await server.signIn();
  for (let made = 0; made < 10; made++) {
    await createAuthenticator(server).addTo(member);
  }
  await expect(member.call(accountRoutes.startPasskey)).rejects.toMatchObject({
    code: 'too_many_passkeys',
    details: { max: 10 },
  });
});
