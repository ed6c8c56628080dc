import { expect, test } from 'vitest';

import { readConfig } from './config';

const valid = { DATABASE_URL: 'postgres://app:secret@db/lipijodi', PORT: '8080' };

test('two settings are enough', () => {
  expect(readConfig(valid)).toEqual({ ...valid, PORT: 8080, LOG_LEVEL: 'info' });
});

test('names every missing setting in one line', () => {
  expect(() => readConfig({ PORT: '' })).toThrow(
    /^DATABASE_URL is missing: .* PORT is missing: .*$/,
  );
});

test.each([
  [
    'DATABASE_URL',
    'mysql://app:secret@db/lipijodi',
    'an address such as postgres://user:password@host:5432/lipijodi',
  ],
  ['PORT', 'eighty', 'a whole number from 0 to 65535'],
  ['PORT', '80.5', 'a whole number from 0 to 65535'],
  ['PORT', '65536', 'a whole number from 0 to 65535'],
  ['BIND_ADDRESS', 'everywhere', 'an IP address of this machine'],
  ['LOG_LEVEL', 'loud', 'one of info, warn, error, silent'],
])('refuses %s=%s without repeating it', (setting, value, advice) => {
  expect(() => readConfig({ ...valid, [setting]: value })).toThrow(
    new Error(`${setting} is wrong: set it to ${advice}.`),
  );
});
