import { type PhonemeId, rowOf } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { SpellingTile, TileRows, tileWidth } from '@/components/spelling-tiles';
import { useLayout } from '@/hooks/use-layout';
import type { ScriptPair } from '@/learning/card';

const LETTERS_SHOWN = 5;

interface LetterPreviewProps {
  pair: ScriptPair;
  letters: readonly PhonemeId[];
}

/** One row of the letters that come next, across a panel. */
export function LetterPreview({ pair, letters }: LetterPreviewProps): ReactNode {
  const width = tileWidth(useLayout().panelWidth, LETTERS_SHOWN);
  return (
    <TileRows>
      {letters.slice(0, LETTERS_SHOWN).map((id) => {
        const { face } = rowOf(pair.knownScript, pair.targetScript, id);
        return <SpellingTile key={id} pair={pair} spelling={face} width={width} />;
      })}
    </TileRows>
  );
}
