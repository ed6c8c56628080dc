import { clsx } from 'clsx';
import type { LetterFace } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LetterChip } from '@/components/letter-chips';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

interface MistakeComparisonProps {
  pair: ScriptPair;
  correctFace: LetterFace;
  chosenFace: LetterFace;
}

export function MistakeComparison({
  pair,
  correctFace,
  chosenFace,
}: MistakeComparisonProps): ReactNode {
  const { isTight } = useLayout();
  return (
    <View
      className={clsx(
        'flex-row flex-wrap justify-evenly gap-3 py-2',
        !isTight && 'border-t border-line',
      )}
    >
      <View className="gap-1">
        <UiText variant="barLabel" tone="success">
          {t('quiz.answer')}
        </UiText>
        <LetterChip pair={pair} face={correctFace} />
      </View>
      <View className="gap-1">
        <UiText variant="barLabel" tone="danger">
          {t('quiz.yourChoice')}
        </UiText>
        <LetterChip pair={pair} face={chosenFace} />
      </View>
    </View>
  );
}
