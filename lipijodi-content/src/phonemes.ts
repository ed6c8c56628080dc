import phonemes from '../data/phonemes.json';
import { memoize } from './memoize';
import { CATEGORIES, type Phoneme, type PhonemeId } from './types';

/** Every row of the chart by id, in chart order. */
const getPhonemesById = memoize((): ReadonlyMap<PhonemeId, Phoneme> => {
  const phonemesById = new Map<PhonemeId, Phoneme>();
  for (const category of CATEGORIES) {
    for (const [id, label] of Object.entries(phonemes[category])) {
      phonemesById.set(id, { id, category, label, order: phonemesById.size });
    }
  }
  return phonemesById;
});

export const allPhonemes = memoize((): readonly Phoneme[] => [...getPhonemesById().values()]);

export const phonemeOf = memoize((id: PhonemeId): Phoneme => {
  const phoneme = getPhonemesById().get(id);
  if (!phoneme) throw new Error(`No phoneme is called "${id}"`);
  return phoneme;
});

/** True for a sign or mark that cannot be written alone. Tamil's ஃ is the one mark that can. */
export function needsCarrier(id: PhonemeId): boolean {
  const { category } = phonemeOf(id);
  return category === 'vowelSign' || (category === 'mark' && id !== 'aytam');
}
