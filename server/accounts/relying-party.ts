import { Router } from 'express';
import type { Settings } from '../libs/settings';

interface RelyingParty {
  id: string;
  origins: string[];
}

/** Android names an app by its signing certificate, where iOS and browsers give the site. */
const androidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Tools print a fingerprint with or without colons; asset links take only `AB:CD:…`. */
const withColons = (fingerprint: string): string | undefined =>
  fingerprint.toUpperCase().match(/\w\w/g)?.join(':');

export const relyingPartyOf = (settings: Settings): RelyingParty => {
  const { hostname, origin } = new URL(settings.PUBLIC_URL);
  return {
    id: hostname,
    origins: [
      origin,
      `https://${hostname}`,
      ...settings.ANDROID_CERT_SHA256.map(androidOrigin),
    ],
  };
};

/** The files by which a phone checks that the app may use this domain's passkeys. */
export const wellKnownRouter = (settings: Settings): Router =>
  Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ webcredentials: { apps: settings.APPLE_APP_IDS } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(
        settings.ANDROID_CERT_SHA256.map(fingerprint => ({
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: settings.ANDROID_PACKAGE,
            sha256_cert_fingerprints: [withColons(fingerprint)],
          },
        })),
      );
    });
