import { expect, test } from 'vitest';

import { lanAddress } from './lan-address';

const unreachable = {
  lo: [{ address: '127.0.0.1', family: 'IPv4' as const, internal: true }],
  docker0: [{ address: '172.17.0.1', family: 'IPv4' as const, internal: false }],
  en5: [{ address: '169.254.3.4', family: 'IPv4' as const, internal: false }],
  en6: [{ address: 'fe80::1', family: 'IPv6' as const, internal: false }],
};

test('picks the address that a phone can reach', () => {
  const wlan0 = [{ address: '192.168.1.20', family: 'IPv4' as const, internal: false }];
  expect(lanAddress({ ...unreachable, wlan0 })).toBe('192.168.1.20');
});

test('falls back to localhost', () => {
  expect(lanAddress(unreachable)).toBe('localhost');
});
