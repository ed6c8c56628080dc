import { clsx } from 'clsx';
import type { LetterFace } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LetterChip } from '@/components/letter-chips';
import { PANEL_CLASSES } from '@/components/ui/panel';
import { type Tone, UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { scriptNames, t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';
import type { Question, QuizLetter } from '@/learning/quiz-question';
import { QuizGlyph } from '@/screens/quiz/quiz-glyph';

interface QuizPromptProps {
  pair: ScriptPair;
  question: Question;
  /** The wrong option, once chosen. */
  mistake: QuizLetter | null;
}

/** The letter asked. After a mistake it makes room for the two letters side by side. */
export function QuizPrompt({
  pair,
  question: { direction, answer },
  mistake,
}: QuizPromptProps): ReactNode {
  const { panelWidth, isTight } = useLayout();
  const showsTarget = direction === 'toKnown';
  const name = showsTarget ? t('quiz.prompt', scriptNames(pair)) : answer.face.label;

  const captioned = (caption: string, tone: Tone, face: LetterFace): ReactNode => (
    <View className="gap-1">
      <UiText variant="barLabel" tone={tone}>
        {caption}
      </UiText>
      <LetterChip pair={pair} face={face} />
    </View>
  );

  return (
    <View className={clsx(PANEL_CLASSES, 'grow items-center justify-center px-4 py-2')}>
      {!(mistake && isTight) && (
        <View
          testID="quiz-prompt"
          accessible
          role="img"
          aria-label={name}
          className="grow justify-center"
        >
          <QuizGlyph
            pair={pair}
            side={showsTarget ? 'target' : 'known'}
            face={answer.face}
            size={isTight ? 76 : mistake ? 88 : 132}
            maxWidth={panelWidth}
            labelVariant="heading"
          />
        </View>
      )}
      {mistake && (
        <View
          className={clsx(
            'w-full flex-row flex-wrap justify-evenly gap-3 py-2',
            !isTight && 'border-t border-line',
          )}
        >
          {captioned(t('quiz.answer'), 'success', answer.face)}
          {captioned(t('quiz.yourChoice'), 'danger', mistake.face)}
        </View>
      )}
    </View>
  );
}
