import type { PhonemeId, ScriptId } from '../types';
import { spellOutTippi } from './gurmukhi-steps';
import {
  carriesVowel,
  classNasalOf,
  deadBefore,
  endsDeadConsonant,
  followsVowel,
  getConsonantClass,
  isConsonant,
  isNorthern,
  oneOf,
} from './letter-kinds';
import { become, DROP, hasRun, swapRuns, type Edit, type Rows, type Step } from './rewrite';

/** S1 to S9: the steps that respell a word as it is said. */
export function soundSteps(from: ScriptId, to: ScriptId): Step[] {
  const steps: Step[] = [];
  if (from === 'taml') steps.push(voiceTamilStop, sayTamilCluster);
  if (from === 'mlym') steps.push(voiceMalayalamTta, sayMalayalamNt, sayMalayalamTt, sayFaintU);
  if (from === 'beng') steps.push(sayBengaliJ, sayBengaliV);
  if (isNorthern(from) && !isNorthern(to)) {
    if (from === 'beng') steps.push(to === 'taml' ? sayBengaliNg : appendGaToAnusvara);
    // Tippi doubles only a consonant with a vowel, so it must run before S5 removes that vowel.
    if (from === 'guru') steps.push(spellOutTippi, deaspiratePunjabiStop);
    steps.push(silenceFinalA(from));
  }
  return from === to ? steps : [...steps, ...getReaderSoundSteps(to)];
}

/** S6 to S8, which depend only on the reader's script and so apply to transcriptions too. */
export function getReaderSoundSteps(to: ScriptId): Step[] {
  const steps: Step[] = [];
  if (to === 'guru') steps.push(sayJoinedNasalAsMark);
  if (!isNorthern(to)) steps.push(respellNasalVowel);
  if (to === 'telu' || to === 'knda') steps.push(createCandraEStep(to));
  return steps;
}

const VOICED: Readonly<Record<PhonemeId, PhonemeId>> = {
  ka: 'ga',
  ca: 'sa',
  tta: 'dda',
  ta: 'da',
  pa: 'ba',
};
const voicesNextStop = oneOf(
  'nga',
  'nya',
  'nna',
  'na',
  'ma',
  'nnna',
  'ya',
  'ra',
  'la',
  'llla',
  'lla',
);

/** S1: மதுரை is said madurai. */
function voiceTamilStop(rows: Rows, at: number): Edit | null {
  const voiced = VOICED[rows[at]!];
  if (!voiced || !carriesVowel(rows, at)) return null;
  const dead = deadBefore(rows, at);
  if (dead === 'nya' && rows[at] === 'ca') return become('ja');
  return followsVowel(rows, at) || voicesNextStop(dead) ? become(voiced) : null;
}

/** S2: ற்ற is ṭr, ன்ற is ndr, ஸ்ரீ is śrī. */
// prettier-ignore
const sayTamilCluster = swapRuns(
  [['rra', 'virama', 'rra'], ['tta', 'virama', 'ra']],
  [['nnna', 'virama', 'rra'], ['na', 'virama', 'da', 'virama', 'ra']],
  [['sa', 'virama', 'ra', 'sign-ii'], ['sha', 'virama', 'ra', 'sign-ii']],
);

/** S3: ട is ḍ after a vowel or ണ്, as in വീട് (vīḍu). Other stops are voiced only in some words. */
function voiceMalayalamTta(rows: Rows, index: number): Edit | null {
  if (rows[index] !== 'tta') return null;
  const hasVowel = carriesVowel(rows, index) || isFaintU(rows, index + 1);
  const followsVoicedSound = followsVowel(rows, index) || deadBefore(rows, index) === 'nna';
  return hasVowel && followsVoicedSound ? become('dda') : null;
}

/** S3: ന്റ is ṇṭ, also when typed ന്റ്റ. */
// prettier-ignore
const sayMalayalamNt = swapRuns(
  [['na', 'virama', 'rra', 'virama', 'rra'], ['nna', 'virama', 'tta']],
  [['na', 'virama', 'rra'], ['nna', 'virama', 'tta']],
);

const DOUBLE_RRA = ['rra', 'virama', 'rra'];

/** S3: റ്റ is ṭṭ, or one ṭ where no vowel leads into it. */
function sayMalayalamTt(rows: Rows, at: number): Edit | null {
  if (!hasRun(rows, at, DOUBLE_RRA)) return null;
  const isSingle = at === 0 || endsDeadConsonant(rows[at - 1]);
  return { count: DOUBLE_RRA.length, rows: isSingle ? ['tta'] : ['tta', 'virama', 'tta'] };
}

/** Whether Malayalam says this row as a faint u: a final ്, except on യ. */
export function isFaintU(rows: Rows, at: number): boolean {
  return (
    at === rows.length - 1 &&
    rows[at] === 'virama' &&
    isConsonant(rows[at - 1]) &&
    !endsDeadConsonant(rows[at - 1]) &&
    rows[at - 1] !== 'ya'
  );
}

/** S3: നാട് is said nāṭu. */
function sayFaintU(rows: Rows, at: number): Edit | null {
  return isFaintU(rows, at) ? become('sign-u') : null;
}

/** S4: যদি is said jadi, and সূর্য sūrja. */
function sayBengaliJ(rows: Rows, at: number): Edit | null {
  if (rows[at] !== 'ya') return null;
  const dead = deadBefore(rows, at);
  return !dead || (dead === 'ra' && followsVowel(rows, at - 2)) ? become('ja') : null;
}

const keepsBengaliB = oneOf('ma', 'ba', 'ra', 'la', 'nga');

/** S4: স্বামী is said svāmī, but লম্বা lambā. */
function sayBengaliV(rows: Rows, at: number): Edit | null {
  if (rows[at] !== 'ba') return null;
  const dead = deadBefore(rows, at);
  return dead && !keepsBengaliB(dead) ? become('va') : null;
}

/** S4: বাংলা is said bāṅlā. Tamil has no anusvara, and the ம் that stands in is a plain m. */
const sayBengaliNg = swapRuns([['anusvara'], ['nga', 'virama']]);

/** S4: বাংলা → ಬಾಂಗ್ಲಾ. A southern anusvara is ng only before a consonant of the ka class. */
function appendGaToAnusvara(rows: Rows, index: number): Edit | null {
  if (rows[index] !== 'anusvara' || classNasalOf(rows[index + 1]) === 'nga') return null;
  return become('anusvara', 'ga', 'virama');
}

/** S5: कमल is said kamal, which the south writes with a virama. */
function silenceFinalA(from: ScriptId): Step {
  return (rows, at) => {
    if (at !== rows.length - 1 || !isConsonant(rows[at]) || !carriesVowel(rows, at)) return null;
    const isOnlySyllable = !rows.some((_, i) => i < at && carriesVowel(rows, i));
    if (isOnlySyllable || needsFinalA(rows, at)) return null;
    if (from === 'beng' && bengaliSaysFinalA(rows, at)) return null;
    return become(rows[at]!, 'virama');
  };
}

const isY = oneOf('ya', 'yya');
const isI = oneOf('i', 'ii', 'sign-i', 'sign-ii');
const cannotCloseCluster = oneOf('ya', 'yya', 'ra', 'va', 'na', 'nna', 'nya');

/** भारतीय and मित्र cannot be said without it. */
function needsFinalA(rows: Rows, at: number): boolean {
  if (isY(rows[at]) && isI(rows[at - 1])) return true;
  const dead = deadBefore(rows, at);
  return dead !== undefined && dead !== rows[at] && cannotCloseCluster(rows[at]);
}

const isClosingMark = oneOf('anusvara', 'visarga');

/** দেহ, শব্দ and অংশ keep it. */
function bengaliSaysFinalA(rows: Rows, at: number): boolean {
  return rows[at] === 'ha' || endsDeadConsonant(rows[at - 1]) || isClosingMark(rows[at - 1]);
}

/** S6: গঙ্গা is said ਗੰਗਾ. With no virama to show the join, ਗਙਗਾ reads as three syllables. */
function sayJoinedNasalAsMark(rows: Rows, at: number): Edit | null {
  if (rows[at + 1] !== 'virama' || rows[at + 2] === rows[at]) return null;
  const suitsNext = rows[at] === classNasalOf(rows[at + 2]);
  return suitsNext && followsVowel(rows, at) ? { count: 2, rows: ['anusvara'] } : null;
}

const isSibilant = oneOf('sha', 'ssa', 'sa');

/** S7: गाँव → காவ், झाँसी → ஜான்ஸீ. In southern scripts the mark is m, except before ka to ma. */
function respellNasalVowel(rows: Rows, index: number): Edit | null {
  if (rows[index] !== 'candrabindu' || classNasalOf(rows[index + 1])) return null;
  return isSibilant(rows[index + 1]) ? become('nnna', 'virama') : DROP;
}

/** S8: बॅग → ಬ್ಯಾಗ್. Telugu and Kannada write the vowel of "bat" with ya. */
function createCandraEStep(to: 'telu' | 'knda'): Step {
  return swapRuns(
    [['sign-candra-e'], ['virama', 'ya', 'sign-aa']],
    [['candra-e'], to === 'telu' ? ['ya', 'sign-aa'] : ['aa', 'virama', 'ya']],
  );
}

/** S9: ਘ ਝ ਢ ਧ ਭ mark a tone, not aspiration. ਘਰ is said kar, and ਦੁੱਧ dudd. */
function deaspiratePunjabiStop(rows: Rows, index: number): Edit | null {
  const [voiceless, , voiced, voicedAspirate] = getConsonantClass(rows[index]);
  if (rows[index] !== voicedAspirate) return null;
  return become(index === 0 ? voiceless! : voiced!);
}
