import beng from '../data/words/beng.json';
import deva from '../data/words/deva.json';
import gujr from '../data/words/gujr.json';
import guru from '../data/words/guru.json';
import knda from '../data/words/knda.json';
import mlym from '../data/words/mlym.json';
import taml from '../data/words/taml.json';
import telu from '../data/words/telu.json';
import { memoize } from './memoize';
import { spell } from './transliteration';
import type { ScriptId, Word } from './types';

const MEANINGS: Record<ScriptId, Record<string, string>> = {
  deva,
  beng,
  guru,
  gujr,
  taml,
  telu,
  knda,
  mlym,
};

/** A script's words, the most appealing first: screens show the first that a learner can read. */
export const wordsOf = memoize((script: ScriptId): readonly Word[] =>
  Object.entries(MEANINGS[script]).map(([text, meaning]) => {
    const { phonemeIds, syllableCount } = spell(text, script);
    return { id: `${script}-${text}`, scriptId: script, text, meaning, phonemeIds, syllableCount };
  }),
);
