import { expect, it } from 'vitest';
import { readDevelopmentAddresses } from '../../dev/development-addresses.ts';
import { selectNetworkAddress } from '../../dev/network-address.ts';
import { getPhotoUrl } from '../../src/modules/photos/photo-urls.ts';

function createAddress(address, overrides = {}) {
  return { address, family: 'IPv4', internal: false, ...overrides };
}

const LOOPBACK = { lo: [createAddress('127.0.0.1', { internal: true })] };
const WIFI = { wlan0: [createAddress('192.168.1.20')] };

it('derives the API URL from the network address', () => {
  expect(readDevelopmentAddresses({}, WIFI).publicUrl).toBe('http://192.168.1.20:3000');
});

it('derives photo URLs from the network address', () => {
  const { publicUrl } = readDevelopmentAddresses({}, WIFI);

  expect(getPhotoUrl('photo-id', publicUrl)).toBe('http://192.168.1.20:3000/photos/photo-id');
});

it('derives the Expo URL from the network address', () => {
  expect(readDevelopmentAddresses({}, WIFI).expoUrl).toBe('exp://192.168.1.20:8081');
});

it.for([
  ['loopback', LOOPBACK],
  ['IPv6', { eth0: [createAddress('fe80::1', { family: 'IPv6' })] }],
  ['link-local', { eth0: [createAddress('169.254.3.4')] }],
  ['Docker', { docker0: [createAddress('172.17.0.1')] }],
  ['Hyper-V', { 'vEthernet (WSL)': [createAddress('172.20.0.1')] }],
  ['VPN', { utun3: [createAddress('10.8.0.2')] }],
])('skips an earlier %s address', ([, interfaces]) => {
  expect(selectNetworkAddress({ ...interfaces, ...WIFI })).toBe('192.168.1.20');
});

it('uses loopback on a machine without a network', () => {
  expect(readDevelopmentAddresses({}, LOOPBACK).publicUrl).toBe('http://127.0.0.1:3000');
});

it.for([
  [{ PORT: '4000' }, { publicUrl: 'http://192.168.1.20:4000' }],
  [{ PUBLIC_URL: 'http://10.0.0.5:3000/' }, { publicUrl: 'http://10.0.0.5:3000', expoUrl: 'exp://10.0.0.5:8081' }],
  [{ MAP_TILE_URL: 'http://localhost/{z}/{x}/{y}' }, { mapTileUrl: 'http://localhost/{z}/{x}/{y}' }],
])('applies the override %o', ([environment, expectedAddresses]) => {
  expect(readDevelopmentAddresses(environment, WIFI)).toMatchObject(expectedAddresses);
});

it.for([
  ['PORT', 'http'],
  ['PUBLIC_URL', '10.0.0.5:3000'],
])('names %s when its value is invalid', ([settingName, value]) => {
  expect(() => readDevelopmentAddresses({ [settingName]: value }, WIFI)).toThrow(`${settingName} must be`);
});
