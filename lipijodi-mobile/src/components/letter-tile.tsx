import { clsx } from 'clsx';
import { scriptOf, type ScriptId } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import type { ScriptPair } from '@/learning/card';

/** Gold for the script that the learner reads, blue for the one that they are learning. */
export type Side = 'known' | 'target';

const FILL_CLASSES: Record<Side, string> = { known: 'bg-known-fill', target: 'bg-target-fill' };

interface LetterTileProps {
  script: ScriptId;
  side: Side;
  size: number;
  /** The script's sample letter unless given. */
  text?: string;
  testID?: string;
}

export function LetterTile({ script, side, size, text, testID }: LetterTileProps): ReactNode {
  const fit = { size: Math.round(size * 0.54), maxWidth: size * 0.88, height: size };
  return (
    <View
      className={clsx('items-center', FILL_CLASSES[side])}
      style={{ width: size, height: size, borderRadius: Math.min(28, size * 0.26) }}
    >
      <IndicText script={script} tone={side} fit={fit} testID={testID}>
        {text ?? scriptOf(script).sample}
      </IndicText>
    </View>
  );
}

interface PairTilesProps {
  pair: ScriptPair;
  size: number;
}

/** A course's emblem. */
export function PairTiles({ pair, size }: PairTilesProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      <LetterTile script={pair.knownScript} side="known" size={size} />
      <LetterTile script={pair.targetScript} side="target" size={size} />
    </View>
  );
}
