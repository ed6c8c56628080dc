export { pairSyllables } from './pair-syllables';
export { spell } from './spell';
export { soundsLike, transliterate } from './transliterate';
