import { scriptOf } from 'lipijodi-content';

import { STRINGS } from '@/i18n/strings';
import type { ScriptPair } from '@/learning/card';

type StringKey = keyof typeof STRINGS;
type PluralKey<Key = StringKey> = Key extends `${infer Stem}.one` ? Stem : never;

type SlotsIn<Text> = Text extends `${string}{${infer Slot}}${infer Rest}`
  ? Slot | SlotsIn<Rest>
  : never;

/** No second argument for a plain string; otherwise a value for each of its `{slots}`. */
type SlotValues<Key extends StringKey, Slot extends string = SlotsIn<(typeof STRINGS)[Key]>> = [
  Slot,
] extends [never]
  ? []
  : [Record<Slot, string | number>];

function fill(text: string, slots: Record<string, string | number> = {}): string {
  return text.replace(/\{(\w+)\}/g, (_, name: string) => String(slots[name]));
}

export function t<Key extends StringKey>(key: Key, ...[slots]: SlotValues<Key>): string {
  return fill(STRINGS[key], slots);
}

export function plural(key: PluralKey, count: number): string {
  return fill(STRINGS[`${key}.${count === 1 ? 'one' : 'other'}`], { count });
}

/** Ready to pass as the `{known}` and `{target}` slots. */
export function scriptNames(pair: ScriptPair): { known: string; target: string } {
  return { known: scriptOf(pair.knownScript).name, target: scriptOf(pair.targetScript).name };
}

export function pairName(pair: ScriptPair): string {
  const { known, target } = scriptNames(pair);
  return t('app.pair', { from: known, to: target });
}
