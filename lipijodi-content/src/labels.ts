import ownLabels from '../data/own-labels.json';
import { glyphsOf } from './glyphs';
import { memoize } from './memoize';
import { phonemeOf } from './phonemes';
import type { PhonemeId, ScriptId } from './types';

const OWN_LABELS: Partial<Record<ScriptId, Record<PhonemeId, string>>> = ownLabels;

function fullLabelOf(script: ScriptId, phonemeId: PhonemeId): string {
  return OWN_LABELS[script]?.[phonemeId] ?? phonemeOf(phonemeId).label;
}

function withoutDiacritics(label: string): string {
  return label.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

const fullLabelsOf = memoize(
  (script: ScriptId): ReadonlySet<string> =>
    new Set([...glyphsOf(script).keys()].map((id) => fullLabelOf(script, id))),
);

/** A label keeps its diacritic only if the script needs the plain one too: ए is e, but ಏ is ē. */
export const labelOf = memoize((script: ScriptId, phonemeId: PhonemeId): string => {
  const label = fullLabelOf(script, phonemeId);
  const plain = withoutDiacritics(label);
  return fullLabelsOf(script).has(plain) ? label : plain;
});

export const labelsOf = memoize(
  (script: ScriptId): ReadonlySet<string> =>
    new Set([...glyphsOf(script).keys()].map((id) => labelOf(script, id))),
);

/** The label of letters written together: ma and sign-i give "mi", pa, virama and ra "pra". */
export function soundOf(script: ScriptId, phonemeIds: readonly PhonemeId[]): string {
  return phonemeIds.reduce((sound, id) => {
    const withoutBuiltInA = sound.replace(/a$/, '');
    if (id === 'virama') return withoutBuiltInA;
    const stem = phonemeOf(id).category === 'vowelSign' ? withoutBuiltInA : sound;
    return stem + labelOf(script, id).replace('-', '');
  }, '');
}
