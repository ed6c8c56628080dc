import { clsx } from 'clsx';
import type { Spelling } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { UiText } from '@/components/ui/ui-text';
import type { ScriptPair } from '@/learning/card';

interface SpellingTileProps {
  pair: ScriptPair;
  spelling: Spelling;
  width: number;
  /** The romanized sound, shown between the two spellings. */
  label?: string;
}

/** The target spelling above, and the learner's own on a gold strip below. */
export function SpellingTile({ pair, spelling, width, label }: SpellingTileProps): ReactNode {
  const maxWidth = width - 6;
  return (
    <View className="items-center rounded-xl border border-line bg-card" style={{ width }}>
      <IndicText script={pair.targetScript} tone="target" fit={{ size: 28, maxWidth, height: 48 }}>
        {spelling.text}
      </IndicText>
      {label !== undefined && (
        <UiText variant="cell" tone="muted" className="pb-1">
          {label}
        </UiText>
      )}
      <View className="w-full items-center rounded-b-[11px] bg-known-fill">
        <IndicText script={pair.knownScript} tone="known" fit={{ size: 18, maxWidth, height: 32 }}>
          {spelling.knownText}
        </IndicText>
      </View>
    </View>
  );
}

const GAP_PX = 6;

/** The width at which this many tiles fill a row. */
export function tileWidth(rowWidth: number, columns: number): number {
  return Math.floor((rowWidth - GAP_PX * (columns - 1)) / columns);
}

interface TileRowsProps {
  className?: string;
  children: ReactNode;
}

export function TileRows({ className, children }: TileRowsProps): ReactNode {
  return (
    <View className={clsx('w-full flex-row flex-wrap', className)} style={{ gap: GAP_PX }}>
      {children}
    </View>
  );
}
