import { clsx } from 'clsx';
import type { Word } from 'lipijodi-content';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { MissingVoiceHint } from '@/components/speaker';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { WordReading } from '@/components/word-reading';
import { useLayout } from '@/hooks/use-layout';
import { plural, t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

const MAX_WORD_COUNT = 6;
const CHIP_PADDING_PX = 10;

interface UnlockedWordsProps {
  pair: ScriptPair;
  words: readonly Word[];
}

/** Lists `words` in the target script, under the selected one's reading, meaning and speaker. */
export function UnlockedWords({ pair, words }: UnlockedWordsProps): ReactNode {
  const { panelWidth } = useLayout();
  const [selectedWord, setSelectedWord] = useState(words[0]);
  if (!selectedWord) return null;

  const fit = { size: 22, maxWidth: panelWidth - 2 * CHIP_PADDING_PX, height: 44 };
  const omittedCount = words.length - MAX_WORD_COUNT;

  return (
    <Panel title={plural('review.moreWords', words.length)}>
      {/* The minimum height fits a "Sounds like" line, so the chips rarely move on selection. */}
      <View className="min-h-24 justify-center">
        <WordReading pair={pair} word={selectedWord} width={panelWidth} />
      </View>
      {words.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap items-center gap-2">
          {words.slice(0, MAX_WORD_COUNT).map((word) => {
            const isSelected = word === selectedWord;
            return (
              <Tappable
                key={word.id}
                role="radio"
                aria-checked={isSelected}
                className={clsx(
                  'min-w-11 items-center rounded-xl',
                  isSelected ? 'bg-primary' : 'bg-target-fill',
                )}
                style={{ paddingHorizontal: CHIP_PADDING_PX }}
                onPress={() => setSelectedWord(word)}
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
          {omittedCount > 0 && (
            <UiText variant="caption" tone="muted">
              {t('review.omittedWords', { count: omittedCount })}
            </UiText>
          )}
        </View>
      )}
      <MissingVoiceHint script={pair.targetScript} />
    </Panel>
  );
}
