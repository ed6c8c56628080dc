import type { ScriptId } from '../src';
import { phonemeOf } from '../src/phonemes';
import { spell } from '../src/transliteration';
import { gapsIn, named, type Content } from './content';
import { checkFonts } from './fonts';
import { checkSpelling } from './text';

export function* checkAlphabet(content: Content, script: ScriptId): Iterable<string> {
  const letters = content.lettersOf(script);
  yield* checkFonts(content.scriptOf(script).ownName);
  for (const [at, letter] of letters.entries()) {
    const before = letters[at - 1];
    if (before && phonemeOf(before.phonemeId).order > phonemeOf(letter.phonemeId).order) {
      yield `${named(letter)} is out of chart order`;
    }
    if (letters.findIndex(({ glyph }) => glyph === letter.glyph) < at) {
      yield `${named(letter)} repeats an earlier glyph`;
    }
    if (content.scriptRuns(letter.glyph).some(({ scriptId }) => scriptId !== script)) {
      yield `${named(letter)} is from another script`;
    }
    yield* gapsIn(named(letter), () => checkSpelling(letter.glyph, script));
  }
}

export function* checkLookAlikes(content: Content, script: ScriptId): Iterable<string> {
  const letters = content.lettersOf(script);
  for (const letter of letters) {
    const unused = new Set(letters.filter((other) => other !== letter).map(({ id }) => id));
    if (letter.lookAlikes.length === 0) yield `${named(letter)} has no look-alikes`;
    for (const id of letter.lookAlikes) {
      if (!unused.delete(id))
        yield `${named(letter)} has a look-alike, ${id}, that is unknown or repeated`;
    }
  }
}

const OPENING_CONSONANT_COUNT = 2;

export function* checkTeachingOrder(content: Content, script: ScriptId): Iterable<string> {
  const taught = new Set<string>();
  for (const letter of content.teachingOrder(script)) {
    const { phonemeId } = letter;
    if (taught.has(phonemeId)) yield `${named(letter)} is taught twice`;
    if (taught.size < OPENING_CONSONANT_COUNT && phonemeOf(phonemeId).category !== 'consonant') {
      yield `${named(letter)} is taught before two consonants are`;
    }
    taught.add(phonemeId);

    const carriers = content.carriersOf(script, phonemeId);
    const shown = spell(content.faceOf(script, script, phonemeId).text, script).phonemeIds;
    const isTaught = (id: string): boolean => taught.has(id);
    const canBeShown = carriers.length > 0 ? carriers.some(isTaught) : shown.every(isTaught);
    if (!canBeShown) yield `${named(letter)} is taught before its carrier`;
  }
  for (const letter of content.lettersOf(script)) {
    if (!taught.has(letter.phonemeId)) yield `${named(letter)} is never taught`;
  }
}
