import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { decode, encode } from '@/lib/versioned-json';

const Note = v.object({ text: v.string() });
const anyNote = fc.record({ text: fc.string({ unit: 'binary' }) });

test('a value is written with its format version', () => {
  expect(encode({ text: 'ಕ' })).toBe('{"version":1,"text":"ಕ"}');
});

test('what is written reads back the same', () => {
  fc.assert(
    fc.property(anyNote, (note) => {
      expect(decode(encode(note), Note)).toEqual({ value: note });
    }),
  );
});

test('a value cut short anywhere is damaged', () => {
  fc.assert(
    fc.property(anyNote.map(encode), fc.nat(), (text, cut) => {
      expect(decode(text.slice(0, cut % text.length), Note)).toEqual({ fault: 'damaged' });
    }),
  );
});

test.each([
  'null',
  '[]',
  '{"text":""}',
  '{"version":"1","text":""}',
  '{"version":0,"text":""}',
  '{"version":1,"text":7}',
])('%s is damaged', (text) => {
  expect(decode(text, Note)).toEqual({ fault: 'damaged' });
});

test.each(['{"version":2,"text":""}', '{"version":2}'])('%s is newer', (text) => {
  expect(decode(text, Note)).toEqual({ fault: 'newer' });
});
