import { BlockList, isIP } from 'node:net';
import { z } from 'zod';

export const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Give an IP address, or a range such as 10.0.0.0/8',
);

const familyOf = (address: string): 'ipv4' | 'ipv6' =>
  isIP(address) === 6 ? 'ipv6' : 'ipv4';

export type AddressTest = (address: string | undefined) => boolean;

export const isAmong = (ranges: string[]): AddressTest => {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = '', bits] = range.split('/');
    if (bits) {
      list.addSubnet(address, Number(bits), familyOf(address));
    } else {
      list.addAddress(address, familyOf(address));
    }
  }
  return (address = '') =>
    ranges.length > 0 && list.check(address, familyOf(address));
};

const isLoopbackAddress = isAmong(['127.0.0.0/8', '::1']);

/** Takes an address, or a host as a URL spells it. */
export const isLoopback: AddressTest = host =>
  host === 'localhost' || host === '[::1]' || isLoopbackAddress(host);

export const isPlainRemoteUrl = (text: string): boolean => {
  const url = URL.parse(text);
  return url?.protocol === 'http:' && !isLoopback(url.hostname);
};

export const NEEDS_HTTPS = 'Use https; plain HTTP is for loopback only';
