import { carriersOf, type PhonemeId, type ScriptId, teachingOrder } from 'lipijodi-content';

import { pick, preferring, type Random } from '@/learning/random';

const STARTER_COUNT = 10;

export function teachingIds(script: ScriptId): PhonemeId[] {
  return teachingOrder(script).map((letter) => letter.phonemeId);
}

/** What Quiz and Read aloud draw on until the learner has met enough letters. */
export function starterLetters(script: ScriptId): PhonemeId[] {
  return teachingIds(script).slice(0, STARTER_COUNT);
}

interface CarrierChoice {
  script: ScriptId;
  met: ReadonlySet<PhonemeId>;
  random: Random;
}

/** A met consonant to show a sign or mark on, other than `avoid` where there is a choice. */
export function chooseCarrier(
  phonemeId: PhonemeId,
  { script, met, random }: CarrierChoice,
  avoid?: PhonemeId,
): PhonemeId | undefined {
  const carriers = carriersOf(script, phonemeId).filter((id) => met.has(id));
  if (carriers.length === 0) return undefined;
  const others = preferring(carriers, (id) => id !== avoid);
  return pick(others, random);
}
