import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PANEL_CLASSES } from '@/components/ui/panel';
import { Prerendered } from '@/components/ui/prerendered';
import { useLayout } from '@/hooks/use-layout';
import { scriptNames, t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';
import type { Question, QuizLetter } from '@/learning/quiz-question';
import { MistakeComparison } from '@/screens/quiz/mistake-comparison';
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
      <Prerendered isVisible={mistake !== null} className="w-full">
        <MistakeComparison
          pair={pair}
          correctFace={answer.face}
          chosenFace={(mistake ?? answer).face}
        />
      </Prerendered>
    </View>
  );
}
