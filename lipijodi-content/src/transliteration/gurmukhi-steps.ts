import { carriesVowel, firstOfDouble, followsVowel, isConsonant, oneOf } from './letter-kinds';
import { become, DROP, type Edit, type Rows } from './rewrite';

const isDoubledByTippi = oneOf('na', 'ma');
const isTippiVowel = oneOf('a', 'i', 'sign-i', 'sign-u', 'sign-uu');
const hangsBelow = oneOf('ra', 'ha', 'va');

function allowsTippi(rows: Rows, at: number): boolean {
  return isConsonant(rows[at - 1]) || isTippiVowel(rows[at - 1]);
}

/** T3: ਪੱਕਾ → पक्का. Before a vowel (ਰਵੱਈਆ) there is nothing to double. */
export function spellOutAddak(rows: Rows, at: number): Edit | null {
  if (rows[at] !== 'addak') return null;
  const next = rows[at + 1];
  return next && isConsonant(next) ? become(firstOfDouble(next), 'virama') : DROP;
}

/** T3: ਗੰਨਾ → गन्ना, but ਚਿੰਨ੍ਹ → चिन्ह. Before other letters, tippi is the anusvara. */
export function spellOutTippi(rows: Rows, at: number): Edit | null {
  if (rows[at] !== 'tippi') return null;
  const next = rows[at + 1];
  if (!next || !isDoubledByTippi(next)) return become('anusvara');
  return carriesVowel(rows, at + 1) ? become(next, 'virama') : DROP;
}

/** T6: मूंह → ਮੂੰਹ, but माँ → ਮਾਂ. */
export function chooseTippi(rows: Rows, at: number): Edit | null {
  return rows[at] === 'anusvara' && allowsTippi(rows, at) ? become('tippi') : null;
}

/** T6: अच्छा → ਅੱਛਾ, அம்மா → ਅੰਮਾ. The mark takes the place of the first half. */
export function writeDoubleOnce(rows: Rows, at: number): Edit | null {
  if (rows[at + 1] !== 'virama' || !isConsonant(rows[at + 2])) return null;
  const second = rows[at + 2]!;
  if (rows[at] !== second && rows[at] !== firstOfDouble(second)) return null;
  if (!followsVowel(rows, at)) return { count: 2, rows: [] };
  return {
    count: 2,
    rows: [isDoubledByTippi(second) && allowsTippi(rows, at) ? 'tippi' : 'addak'],
  };
}

/** T6: नमस्ते → ਨਮਸਤੇ, but स्वर → ਸ੍ਵਰ. */
export function dropUnwrittenVirama(rows: Rows, at: number): Edit | null {
  return rows[at] === 'virama' && !hangsBelow(rows[at + 1]) ? DROP : null;
}
