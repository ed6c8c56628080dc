export { pairSyllables } from './pair-syllables';
export { spell } from './spell';
export { convertTranscription, soundsLike, transliterate } from './transliterate';
