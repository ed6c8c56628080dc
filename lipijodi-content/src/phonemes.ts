import phonemes from '../data/phonemes.json';
import { memoize } from './memoize';
import { CATEGORIES, type Phoneme, type PhonemeId } from './types';

/** Every row of the chart, in chart order. */
export const allPhonemes = memoize((): readonly Phoneme[] =>
  CATEGORIES.flatMap((category) =>
    Object.entries(phonemes[category]).map(([id, label]) => ({ id, category, label })),
  ).map((phoneme, order) => ({ ...phoneme, order })),
);

export const phonemeOf = memoize((id: PhonemeId): Phoneme => {
  const phoneme = allPhonemes().find((candidate) => candidate.id === id);
  if (!phoneme) throw new Error(`No phoneme is called "${id}"`);
  return phoneme;
});

/** True for a sign or mark that cannot be written alone. Tamil's ஃ is the one mark that can. */
export function needsCarrier(id: PhonemeId): boolean {
  const { category } = phonemeOf(id);
  return category === 'vowelSign' || (category === 'mark' && id !== 'aytam');
}
