import lookAlikes from '../data/look-alikes.json';
import order from '../data/teaching-order.json';
import { glyphsOf } from './glyphs';
import { memoize } from './memoize';
import { phonemeOf } from './phonemes';
import type { Category, Letter, PhonemeId, ScriptId } from './types';

const LOOK_ALIKES: Record<ScriptId, Record<PhonemeId, PhonemeId[]>> = lookAlikes;

export function lookAlikesOf(script: ScriptId, phonemeId: PhonemeId): readonly PhonemeId[] {
  return LOOK_ALIKES[script][phonemeId] ?? [];
}

export const letterOf = memoize((script: ScriptId, phonemeId: PhonemeId): Letter => {
  const glyph = glyphsOf(script).get(phonemeId);
  if (glyph === undefined) throw new Error(`${script} has no letter "${phonemeId}"`);
  return {
    id: `${script}-${phonemeId}`,
    scriptId: script,
    phonemeId,
    glyph,
    lookAlikes: lookAlikesOf(script, phonemeId).map((id) => `${script}-${id}`),
  };
});

/** In chart order. */
export const lettersOf = memoize((script: ScriptId): readonly Letter[] =>
  [...glyphsOf(script).keys()].map((id) => letterOf(script, id)),
);

export const teachingOrder = memoize((script: ScriptId): readonly Letter[] =>
  order[script].map((id) => letterOf(script, id)),
);

export const phonemeIdsOf = memoize((script: ScriptId, category: Category): readonly PhonemeId[] =>
  [...glyphsOf(script).keys()].filter((id) => phonemeOf(id).category === category),
);
