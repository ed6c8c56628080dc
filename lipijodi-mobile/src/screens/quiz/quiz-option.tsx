import { clsx } from 'clsx';
import type { LetterFace } from 'lipijodi-content';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';
import type { Direction } from '@/learning/quiz-question';
import { QuizGlyph } from '@/screens/quiz/quiz-glyph';

const VERDICTS = {
  right: { box: 'border-2 border-success bg-success-fill', icon: CircleCheck, tone: 'success' },
  wrong: { box: 'border-2 border-danger bg-danger-fill', icon: CircleX, tone: 'danger' },
} as const;

export type Verdict = keyof typeof VERDICTS;

interface QuizOptionProps {
  pair: ScriptPair;
  direction: Direction;
  face: LetterFace;
  index: number;
  verdict: Verdict | null;
  onChoose: (index: number) => void;
}

export function QuizOption({
  pair,
  direction,
  face,
  index,
  verdict,
  onChoose,
}: QuizOptionProps): ReactNode {
  const { contentWidth, isTight } = useLayout();
  const isKnown = direction === 'toKnown';
  const name = isKnown ? t('quiz.knownOption', face) : t('quiz.option', { number: index + 1 });
  const mark = verdict && VERDICTS[verdict];

  return (
    <Tappable
      testID="quiz-option"
      aria-label={verdict ? t(`quiz.${verdict}Option`, { name }) : name}
      onPress={() => onChoose(index)}
      className={clsx(
        'grow items-center justify-center rounded-card',
        isTight ? 'min-h-[76px]' : 'min-h-28',
        mark ? mark.box : 'border border-line bg-card p-px',
      )}
    >
      <QuizGlyph
        pair={pair}
        side={isKnown ? 'known' : 'target'}
        face={face}
        size={(isTight ? 34 : 46) + (isKnown ? 0 : 8)}
        maxWidth={contentWidth / 2 - 40}
        labelVariant="barNote"
      />
      {mark && (
        <View className="absolute right-2 top-2">
          <Icon icon={mark.icon} tone={mark.tone} size={22} />
        </View>
      )}
    </Tappable>
  );
}
