import { hasLetter, spellingIn } from '../glyphs';
import { allPhonemes } from '../phonemes';
import type { PhonemeId, ScriptId } from '../types';
import {
  chooseTippi,
  dropUnwrittenVirama,
  spellOutAddak,
  spellOutTippi,
  writeDoubleOnce,
} from './gurmukhi-steps';
import { classNasalOf, followsVowel, isConsonant, isNorthern, oneOf } from './letter-kinds';
import { become, type Edit, type Rows, type Step } from './rewrite';

/** T2 to T8, in order: the steps that respell a word for the reader's script. */
export function spellingSteps(from: ScriptId, to: ScriptId): Step[] {
  if (from === to) return [];
  const steps = [followChart(to)];
  if (to === 'taml') steps.push(keepVisargaFromMakingF);
  if (from === 'guru') steps.push(spellOutAddak, spellOutTippi);
  const wantsClassNasal = WANTS_CLASS_NASAL[to];
  if (wantsClassNasal) steps.push(spellOutAnusvara(wantsClassNasal));
  if (!isNorthern(from) && isNorthern(to)) steps.push(closingAnusvaraAs('ma', 'virama'));
  if (isNorthern(from) && to === 'beng') steps.push(closingAnusvaraAs('candrabindu'));
  if (to === 'guru') steps.push(chooseTippi, writeDoubleOnce, dropUnwrittenVirama);
  if (to === 'beng') steps.push(dotInnerYa);
  if (to === 'mlym') steps.push(closeWithChillu);
  return steps;
}

/** These depend on their neighbours, so T3 to T5 see them first. The chart writes what is left. */
const isLeftToLaterSteps = oneOf('anusvara', 'tippi', 'addak');

/** T2: a letter that the reader's script lacks becomes the nearest that it has. */
function followChart(to: ScriptId): Step {
  const edits = new Map<PhonemeId, Edit>();
  for (const { id } of allPhonemes()) {
    if (hasLetter(to, id) || isLeftToLaterSteps(id)) continue;
    edits.set(id, id === 'candrabindu' ? become('anusvara') : become(...spellingIn(to, id)));
  }
  return (rows, at) => edits.get(rows[at]!) ?? null;
}

/** T2: अंतःपुर → அந்தஹ்புர, because Tamil reads ஃப as f. */
function keepVisargaFromMakingF(rows: Rows, at: number): Edit | null {
  return rows[at] === 'aytam' && rows[at + 1] === 'pa' ? become('ha', 'virama') : null;
}

type NasalHabit = (consonant: PhonemeId, classNasal: PhonemeId) => boolean;

const WANTS_CLASS_NASAL: Partial<Record<ScriptId, NasalHabit>> = {
  taml: () => true,
  // Bengali ং already says ng, and Malayalam ം already says m.
  beng: (_, classNasal) => classNasal !== 'nga',
  mlym: (consonant, classNasal) => consonant === 'ka' || !['nga', 'ma'].includes(classNasal),
};

/** T4: हिंदी → হিন্দী. */
function spellOutAnusvara(wantsClassNasal: NasalHabit): Step {
  return (rows, at) => {
    if (rows[at] !== 'anusvara') return null;
    const nasal = classNasalOf(rows[at + 1]);
    return nasal && wantsClassNasal(rows[at + 1]!, nasal) ? become(nasal, 'virama') : null;
  };
}

/** T5: with no consonant after it, the south's anusvara is m and the north's is a nasal vowel. */
function closingAnusvaraAs(...sound: Rows): Step {
  return (rows, at) =>
    rows[at] === 'anusvara' && !isConsonant(rows[at + 1]) ? become(...sound) : null;
}

/** T7: भय → ভয়, because Bengali says j for a য without its dot. */
function dotInnerYa(rows: Rows, at: number): Edit | null {
  return rows[at] === 'ya' && at > 0 && rows[at - 1] !== 'virama' ? become('yya') : null;
}

const CLOSING_FORMS: Readonly<Record<PhonemeId, PhonemeId>> = {
  nna: 'chillu-nn',
  na: 'chillu-n',
  ra: 'chillu-r',
  la: 'chillu-l',
  lla: 'chillu-ll',
  ma: 'anusvara',
};

/** T8: பால் → പാൽ, because Malayalam says u for a final ്. */
function closeWithChillu(rows: Rows, at: number): Edit | null {
  if (at !== rows.length - 2 || rows[at + 1] !== 'virama') return null;
  const form = CLOSING_FORMS[rows[at]!];
  return form && followsVowel(rows, at) ? { count: 2, rows: [form] } : null;
}
