import { carriersOf, type PhonemeId, type ScriptId, type Word } from 'lipijodi-content';

import { type Card, cardOf, type Cards, metLetters } from '@/learning/card';
import { chooseCarrier, teachingIds } from '@/learning/letters';
import { type Random, randomInt, shuffle } from '@/learning/random';
import { wordsUnlockedBy } from '@/learning/words';

const MAX_GROUP_SIZE = 4;

interface ShownLetter {
  phonemeId: PhonemeId;
  carrierId?: PhonemeId;
}

/** A letter shown beside its counterpart, ungraded. */
export interface MeetStep extends ShownLetter {
  kind: 'meet';
  position: number;
  groupSize: number;
  unlockedWord?: Word;
}

export interface AskStep extends ShownLetter {
  kind: 'ask';
  card: Card;
}

/** A missed card asked again, which changes no schedule, log or count. */
export interface SecondLookStep extends ShownLetter {
  kind: 'secondLook';
  attempt: number;
}

export type Step = MeetStep | AskStep | SecondLookStep;

/** Asks the taught letters in the order given, then introduces the others in small groups. */
export function planSteps(
  script: ScriptId,
  cards: Cards,
  letters: readonly PhonemeId[],
  random: Random,
): Step[] {
  // Grows as letters are planned, so a sign can sit on a consonant met moments earlier.
  const met = metLetters(cards);
  const choice = { script, met, random };

  function meet(phonemeId: PhonemeId, index: number, group: PhonemeId[]): MeetStep {
    const [unlockedWord] = wordsUnlockedBy(script, met, [phonemeId]);
    met.add(phonemeId);
    const carrierId = chooseCarrier(phonemeId, choice);
    const place = { position: index + 1, groupSize: group.length };
    return { kind: 'meet', phonemeId, carrierId, unlockedWord, ...place };
  }

  function ask(phonemeId: PhonemeId, lastCarrierId?: PhonemeId): AskStep {
    const carrierId = chooseCarrier(phonemeId, choice, lastCarrierId);
    return { kind: 'ask', phonemeId, carrierId, card: cardOf(cards, phonemeId) };
  }

  function introduce(group: PhonemeId[]): Step[] {
    const meetings = group.map(meet);
    const asks = reorder(meetings, random).map((step) => ask(step.phonemeId, step.carrierId));
    return [...meetings, ...asks];
  }

  function lacksCarrier(phonemeId: PhonemeId): boolean {
    const carriers = carriersOf(script, phonemeId);
    return carriers.length > 0 && !carriers.some((id) => met.has(id));
  }

  const taught = letters.filter((id) => cardOf(cards, id).taught);
  const untaught = teachingIds(script).filter((id) => letters.includes(id) && !taught.includes(id));
  // Letters missed in a quiz are due, so they lead; but a sign waits for a consonant to sit on.
  const leading = untaught.filter((id) => met.has(id) && !lacksCarrier(id));
  const following = untaught.filter((id) => !leading.includes(id));
  return [
    ...taught.map((id) => ask(id, cardOf(cards, id).lastCarrierId)),
    ...evenGroups([...leading, ...following]).flatMap(introduce),
  ];
}

/** Nine letters make 3 + 3 + 3, because a group of one would be asked the moment it was met. */
function evenGroups(letters: PhonemeId[]): PhonemeId[][] {
  if (letters.length === 0) return [];
  const size = Math.ceil(letters.length / Math.ceil(letters.length / MAX_GROUP_SIZE));
  return [letters.slice(0, size), ...evenGroups(letters.slice(size))];
}

/** Leads with a middle letter, so neither the order nor the letter just seen gives a hint. */
function reorder(group: MeetStep[], random: Random): MeetStep[] {
  const rest = [...group];
  const lead = rest.splice(randomInt(1, Math.max(1, group.length - 2), random), 1);
  return [...lead, ...shuffle(rest, random)];
}
