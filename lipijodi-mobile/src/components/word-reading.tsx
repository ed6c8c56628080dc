import { clsx } from 'clsx';
import { pronounceWord, transliterate, type Word } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { NoteText } from '@/components/note-text';
import { SpeakerButton } from '@/components/speaker';
import { UiText } from '@/components/ui/ui-text';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

const SPEAKER_ROOM_PX = 52;

interface WordReadingProps {
  pair: ScriptPair;
  word: Word;
  width: number;
  isCentred?: boolean;
  /** Shows the word alone, for the learner to try first. The rest keeps its room. */
  isConcealed?: boolean;
}

/** A word beside its spelling in the known script, with its meaning. */
export function WordReading({
  pair,
  word,
  width,
  isCentred,
  isConcealed,
}: WordReadingProps): ReactNode {
  const { knownScript, targetScript } = pair;
  const maxWidth = width - SPEAKER_ROOM_PX;
  const align = isCentred ? 'center' : 'left';
  const answer = {
    'aria-hidden': isConcealed,
    className: clsx(isConcealed && 'opacity-0', isCentred && 'items-center'),
  };

  return (
    <View className={clsx('flex-row items-center gap-2', !isCentred && 'justify-between')}>
      <View style={{ maxWidth }}>
        <View
          className={clsx('flex-row flex-wrap items-center gap-x-3', isCentred && 'justify-center')}
        >
          <IndicText
            script={targetScript}
            tone="target"
            fit={{ size: 30, maxWidth, height: 48, align }}
          >
            {word.text}
          </IndicText>
          <View {...answer}>
            <IndicText
              script={knownScript}
              tone="known"
              fit={{ size: 22, maxWidth, height: 36, align }}
            >
              {transliterate(word.text, targetScript, knownScript)}
            </IndicText>
          </View>
        </View>
        <View {...answer}>
          <SoundsLike pair={pair} word={word.text} />
          <UiText variant="caption" tone="muted" style={{ textAlign: align }}>
            {word.meaning}
          </UiText>
        </View>
      </View>
      {!isConcealed && (
        <SpeakerButton script={targetScript} text={word.text} label={t('speech.listenTo', word)} />
      )}
    </View>
  );
}

interface SoundsLikeProps {
  pair: ScriptPair;
  word: string;
}

/** Shown only where reading letter for letter would mislead. */
export function SoundsLike({ pair, word }: SoundsLikeProps): ReactNode {
  const text = pronounceWord(word, pair.targetScript, pair.knownScript);
  if (text === transliterate(word, pair.targetScript, pair.knownScript)) return null;
  return (
    <NoteText pair={pair} tone="muted">
      {t('word.soundsLike', { text })}
    </NoteText>
  );
}
