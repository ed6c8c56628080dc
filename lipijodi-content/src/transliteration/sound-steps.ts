import type { PhonemeId, ScriptId } from '../types';
import {
  carriesVowel,
  classNasalOf,
  deadBefore,
  endsDeadConsonant,
  followsVowel,
  isConsonant,
  isNorthern,
  oneOf,
} from './letter-kinds';
import { become, hasRun, swapRuns, type Edit, type Rows, type Step } from './rewrite';

/** S1 to S6, in order: the steps that respell a word as it is said. */
export function soundSteps(from: ScriptId, to: ScriptId): Step[] {
  const steps: Step[] = [];
  if (from === 'taml') steps.push(voiceTamilStop, sayTamilCluster);
  if (from === 'mlym') steps.push(sayMalayalamNt, sayMalayalamTt, sayFaintU);
  if (from === 'beng') steps.push(sayBengaliJ, sayBengaliV);
  if (from === 'beng' && to === 'taml') steps.push(sayBengaliNg);
  if (isNorthern(from) && !isNorthern(to)) steps.push(silenceFinalA(from));
  if (from !== 'guru' && to === 'guru') steps.push(sayJoinedNasalAsMark);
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
