import { isAmong, type AddressTest } from '../libs/addresses';
import type { CallbacksConfig } from './callbacks.config';
import type { Interpretation, RawCall } from './partner-call';
import { interpretDialect } from './dialects';
import { interpretOwnDialect } from './own-dialect';
import type { Partner } from './partners.config';

/** One URL that a partner calls. */
export interface Endpoint {
  partnerId: string;
  /** Empty for our own dialect. */
  name: string;
  tokenEnv: string;
  secretEnvs: string[];
  maxCoins: number;
  admits: AddressTest;
  interpret(call: RawCall): Interpretation;
}

const buildEndpoints = ({ id, callbacks }: Partner): Endpoint[] => {
  const build = (
    name: string,
    { tokenEnv, secretEnvs, maxCoins, addresses }: CallbacksConfig,
    interpret: Endpoint['interpret'],
  ): Endpoint => ({
    partnerId: id,
    name,
    tokenEnv,
    secretEnvs,
    maxCoins,
    admits: addresses ? isAmong(addresses) : () => true,
    interpret,
  });

  if (!callbacks?.endpoints) {
    return callbacks ? [build('', callbacks, interpretOwnDialect)] : [];
  }
  return Object.entries(callbacks.endpoints).map(([name, endpoint]) =>
    build(name, { ...callbacks, ...endpoint }, call =>
      interpretDialect(endpoint, call),
    ),
  );
};

const built = new WeakMap<Partner, Endpoint[]>();

export const endpointsOf = (partner: Partner): Endpoint[] => {
  const endpoints = built.get(partner) ?? buildEndpoints(partner);
  built.set(partner, endpoints);
  return endpoints;
};

export const findEndpoint = (
  partner: Partner | undefined,
  name: string,
): Endpoint | undefined =>
  partner && endpointsOf(partner).find(endpoint => endpoint.name === name);
