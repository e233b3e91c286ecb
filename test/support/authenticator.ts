import { accountRoutes } from '../../contract/accounts/routes';
import { createSoftwarePasskey } from '../../dev/software-passkey';

/** Takes one software passkey through the server's challenges. */
export const createAuthenticator = (server, origin = server.url) => {
  const passkey = createSoftwarePasskey(origin);
  return {
    addTo: async member => {
      const { challenge } = await member.call(accountRoutes.startPasskey);
      return member.call(accountRoutes.addPasskey, {
        body: passkey.create(challenge),
      });
    },
    /** The body for signing in. */
    answer: async (faults?) => {
      const { challenge } = await server.call(accountRoutes.startPasskeySignIn);
      return passkey.get(challenge, faults);
    },
  };
};
