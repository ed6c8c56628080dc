import { spellingIn, textIn } from './glyphs';
import { labelsOf, soundOf } from './labels';
import { letterOf, phonemeIdsOf } from './letters';
import { memoize } from './memoize';
import { needsCarrier } from './phonemes';
import { isWritten } from './syllables';
import { chooseTippi, dropUnwrittenVirama, spellOutAddak } from './transliteration/gurmukhi-steps';
import { applySteps, type Rows, type Step } from './transliteration/rewrite';
import { SCRIPT_IDS, type LetterFace, type PhonemeId, type ScriptId } from './types';

const KAA_THROUGH_NOSE = { candrabindu: ['ka', 'sign-aa', 'candrabindu'] };

/** Marks that are never, or hardly ever, written on a bare consonant: ਪੱਕਾ, ਪ੍ਰ, ਕਾਂ, काँ. */
const FIXED_FACES: Partial<Record<ScriptId, Record<PhonemeId, Rows>>> = {
  deva: KAA_THROUGH_NOSE,
  beng: KAA_THROUGH_NOSE,
  guru: {
    addak: ['pa', 'addak', 'ka', 'sign-aa'],
    virama: ['pa', 'virama', 'ra'],
    anusvara: ['ka', 'sign-aa', 'anusvara'],
  },
};

function respell(rows: Rows, steps: readonly Step[]): Rows {
  return applySteps({ rows, origins: [...rows.keys()] }, steps).rows;
}

/** Letter for letter, except where that gives what Gurmukhi never writes: ਕਂ and ਕ੍. */
function counterpartIn(script: ScriptId, rows: Rows): Rows {
  const letters = rows.flatMap((id) => spellingIn(script, id));
  return script === 'guru' ? respell(letters, [chooseTippi, dropUnwrittenVirama]) : letters;
}

/** What each script writes directly after a consonant for `sign`. It is the same for all consonants. */
const getCounterpartSigns = memoize(
  (sign: PhonemeId): ReadonlyMap<ScriptId, PhonemeId | undefined> =>
    new Map(SCRIPT_IDS.map((script) => [script, counterpartIn(script, ['ka', sign])[1]])),
);

function isWrittenEverywhere(consonant: PhonemeId, sign: PhonemeId): boolean {
  const ownSigns = getCounterpartSigns(sign);
  return SCRIPT_IDS.every((script) => {
    const ownConsonants = spellingIn(script, consonant);
    const ownSign = ownSigns.get(script);
    return (
      ownConsonants.length === 1 && (!ownSign || isWritten(script, ownConsonants[0]!, ownSign))
    );
  });
}

function isCarrier(script: ScriptId, consonant: PhonemeId, sign: PhonemeId): boolean {
  // ന്, ত্ and रि would have the same answer as the letters ൻ, ৎ and ऋ, which have their own cards.
  const soundsLikeLetter = labelsOf(script).has(soundOf(script, [consonant, sign]));
  return !soundsLikeLetter && isWrittenEverywhere(consonant, sign);
}

/**
 * The consonants to show a sign or mark on, in chart order. Each makes a real syllable in every
 * script, so both sides of a card are real. Empty if the letter stands alone or has a fixed face.
 * For all that one script writes, see `syllablesOf`.
 */
export const carriersOf = memoize((script: ScriptId, phonemeId: PhonemeId): readonly PhonemeId[] =>
  hasVaryingCarrier(script, phonemeId)
    ? phonemeIdsOf(script, 'consonant').filter((id) => isCarrier(script, id, phonemeId))
    : [],
);

function hasVaryingCarrier(script: ScriptId, phonemeId: PhonemeId): boolean {
  return needsCarrier(phonemeId) && !FIXED_FACES[script]?.[phonemeId];
}

/** The first of `carriersOf`, without the cost of the rest: a chart needs one for every sign. */
function usualCarrierOf(script: ScriptId, phonemeId: PhonemeId): PhonemeId | undefined {
  return phonemeIdsOf(script, 'consonant').find((id) => isCarrier(script, id, phonemeId));
}

function rowsOfFace(script: ScriptId, phonemeId: PhonemeId, carrierId: PhonemeId): Rows {
  const { glyph } = letterOf(script, phonemeId);
  if (!hasVaryingCarrier(script, phonemeId)) return FIXED_FACES[script]?.[phonemeId] ?? [phonemeId];
  const carrier = carrierId
    ? phonemeIdsOf(script, 'consonant').find((id) => id === carrierId)
    : usualCarrierOf(script, phonemeId);
  if (!carrier || !isWritten(script, carrier, phonemeId)) {
    throw new Error(`${script} does not write ${glyph} (${phonemeId}) on "${carrierId}"`);
  }
  return [carrier, phonemeId];
}

const buildFace = memoize(
  (known: ScriptId, target: ScriptId, phonemeId: PhonemeId, carrierId: PhonemeId): LetterFace => {
    const rows = rowsOfFace(target, phonemeId, carrierId);
    const said = respell(rows, [spellOutAddak]);
    return {
      text: textIn(target, rows),
      knownText: textIn(known, counterpartIn(known, said)),
      label: soundOf(target, said),
    };
  },
);

/**
 * A letter as screens show and speak it. A letter that stands alone or has a fixed face ignores
 * `carrierId`; any other throws if the target script never writes it on that consonant.
 */
export function faceOf(
  known: ScriptId,
  target: ScriptId,
  phonemeId: PhonemeId,
  carrierId: PhonemeId = '',
): LetterFace {
  return buildFace(known, target, phonemeId, carrierId);
}
