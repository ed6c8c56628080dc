import type { Receipt } from '@/learning/deck';
import {
  availableLevel,
  drawItem,
  type DrillItem,
  type DrillLevel,
  type DrillStock,
} from '@/learning/drill-items';
import type { Random } from '@/learning/random';
import { type Score, scoreOf } from '@/learning/score';

/** One visit to Read aloud. It has no end: the learner leaves when they like. */
export interface Drill {
  stock: DrillStock;
  level: DrillLevel;
  /** Words were asked for, but too few are unlocked, so this item is a string. */
  wordsLocked: boolean;
  item: DrillItem;
  checked: boolean;
  /** The receipt lets the learner change their mind without logging the item twice. */
  mark: { gotIt: boolean; receipt: Receipt } | null;
  /** Earlier items, oldest first. One that was skipped has no mark. */
  past: readonly { text: string; gotIt?: boolean }[];
}

export function startDrill(stock: DrillStock, random: Random): Drill {
  return withNewItem({ stock, past: [] }, 'syllables', random);
}

export function proceed(drill: Drill, random: Random): Drill {
  return drill.checked ? nextItem(drill, drill.level, random) : { ...drill, checked: true };
}

export function markItem(drill: Drill, gotIt: boolean, receipt: Receipt): Drill {
  return { ...drill, mark: { gotIt, receipt } };
}

export function nextItem(drill: Drill, wanted: DrillLevel, random: Random): Drill {
  const past = [...drill.past, { text: drill.item.text, gotIt: drill.mark?.gotIt }];
  return withNewItem({ stock: drill.stock, past }, wanted, random);
}

export function scoreDrill({ past, mark }: Drill): Score {
  return scoreOf([...past, mark].flatMap((entry) => entry?.gotIt ?? []));
}

function withNewItem(
  { stock, past }: Pick<Drill, 'stock' | 'past'>,
  wanted: DrillLevel,
  random: Random,
): Drill {
  const level = availableLevel(stock, wanted);
  const shown = past.map(({ text }) => text);
  const item = drawItem(stock, level, shown, random);
  return { stock, past, level, wordsLocked: level !== wanted, item, checked: false, mark: null };
}
