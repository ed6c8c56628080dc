import { clsx } from 'clsx';
import type { Word } from 'lipijodi-content';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { MissingVoiceHint } from '@/components/speaker';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { WordReading } from '@/components/word-reading';
import { useLayout } from '@/hooks/use-layout';
import { plural } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

const MAX_WORD_COUNT = 8;
const CHIP_PADDING_PX = 10;

interface UnlockedWordsProps {
  pair: ScriptPair;
  words: readonly Word[];
}

/** Lists `words` in the target script. Selecting one shows its reading, meaning and speaker. */
export function UnlockedWords({ pair, words }: UnlockedWordsProps): ReactNode {
  const { panelWidth } = useLayout();
  const [selectedWord, setSelectedWord] = useState<Word | null>(null);
  const fit = { size: 24, maxWidth: panelWidth - 2 * CHIP_PADDING_PX, height: 44 };

  return (
    <Panel title={plural('review.moreWords', words.length)}>
      <View className="flex-row flex-wrap gap-2">
        {words.slice(0, MAX_WORD_COUNT).map((word) => {
          const isSelected = word === selectedWord;
          return (
            <Tappable
              key={word.id}
              aria-expanded={isSelected}
              className={clsx('rounded-xl', isSelected ? 'bg-primary' : 'bg-target-fill')}
              style={{ paddingHorizontal: CHIP_PADDING_PX }}
              onPress={() => setSelectedWord(isSelected ? null : word)}
            >
              <IndicText
                script={pair.targetScript}
                tone={isSelected ? 'onPrimary' : 'target'}
                fit={fit}
              >
                {word.text}
              </IndicText>
            </Tappable>
          );
        })}
      </View>
      {selectedWord && (
        <>
          <WordReading pair={pair} word={selectedWord} width={panelWidth} />
          <MissingVoiceHint script={pair.targetScript} />
        </>
      )}
    </Panel>
  );
}
