import { BlockList, isIPv4, isIPv6 } from 'node:net';

export const FORBIDDEN_CALLBACK_WORDS = ['mpesa', 'm-pesa', 'safaricom', 'sql', 'query', 'exe', 'cmd'];

const PRIVATE_HOSTNAME_PATTERN = /^[^.]+$|\.(localhost|local|internal|lan|test|invalid|home\.arpa)$/;

const PRIVATE_ADDRESSES = new BlockList();
PRIVATE_ADDRESSES.addSubnet('0.0.0.0', 8);
PRIVATE_ADDRESSES.addSubnet('10.0.0.0', 8);
PRIVATE_ADDRESSES.addSubnet('100.64.0.0', 10);
PRIVATE_ADDRESSES.addSubnet('127.0.0.0', 8);
PRIVATE_ADDRESSES.addSubnet('169.254.0.0', 16);
PRIVATE_ADDRESSES.addSubnet('172.16.0.0', 12);
PRIVATE_ADDRESSES.addSubnet('192.168.0.0', 16);
PRIVATE_ADDRESSES.addSubnet('::', 127, 'ipv6');
PRIVATE_ADDRESSES.addSubnet('fc00::', 7, 'ipv6');
PRIVATE_ADDRESSES.addSubnet('fe80::', 10, 'ipv6');

/** Daraja refuses a callback URL that contains one of `FORBIDDEN_CALLBACK_WORDS`, in any case. */
export function hasForbiddenCallbackWord(url: string): boolean {
  return FORBIDDEN_CALLBACK_WORDS.some((word) => url.toLowerCase().includes(word));
}

/** Judges the host by its form. It does not resolve a name. */
export function hasPublicHost(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$|\.$/g, '');
  if (isIPv4(host)) return !PRIVATE_ADDRESSES.check(host);
  if (isIPv6(host)) return !PRIVATE_ADDRESSES.check(host, 'ipv6');
  return !PRIVATE_HOSTNAME_PATTERN.test(host);
}
