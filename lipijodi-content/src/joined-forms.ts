import forms from '../data/joined-forms.json';
import { DOTTED_CIRCLE, glyphIn } from './glyphs';
import { soundOf } from './labels';
import { memoize } from './memoize';
import { transliterate } from './transliteration';
import { startsWithCombiningSign } from './transliteration/characters';
import { getParser } from './transliteration/read-word';
import type { JoinedForm, ScriptId } from './types';

/** The target's shapes that cannot be guessed, each beside its spelling in the known script. */
export const joinedForms = memoize((known: ScriptId, target: ScriptId): readonly JoinedForm[] =>
  forms[target].split(' ').map((entry) => {
    // A form that is not said as its parts are gives its own label: ज्ञ=gya.
    const [text = '', ownLabel] = entry.split('=');
    const { rows } = getParser(target)(text);
    return {
      text,
      knownText: knownTextOf(text, known, target),
      label: ownLabel ?? soundOf(target, rows),
      phonemeIds: rows,
    };
  }),
);

function knownTextOf(text: string, known: ScriptId, target: ScriptId): string {
  if (known !== 'guru') return transliterate(text, target, known);
  // Gurmukhi marks a doubled letter on the vowel before it, so lend it one: ಕ್ಕ is ◌ੱਕ.
  const afterVowel = transliterate(glyphIn(target, 'a') + text, target, known);
  const form = afterVowel.slice(glyphIn(known, 'a').length);
  return startsWithCombiningSign(form) ? DOTTED_CIRCLE + form : form;
}
