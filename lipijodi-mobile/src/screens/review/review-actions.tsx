import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Prerendered } from '@/components/ui/prerendered';
import { t } from '@/i18n/translate';
import type { Grade } from '@/learning/card';
import type { Step } from '@/learning/sitting-plan';
import { GradeButtons } from '@/screens/review/grade-buttons';

interface ReviewActionsProps {
  step: Step;
  isRevealed: boolean;
  onProceed: () => void;
  onGrade: (grade: Grade) => void;
}

export function ReviewActions({
  step,
  isRevealed,
  onProceed,
  onGrade,
}: ReviewActionsProps): ReactNode {
  return (
    <View>
      <Prerendered isVisible={!isRevealed}>
        <Button
          label={t(step.kind === 'meet' ? 'review.continue' : 'review.showAnswer')}
          onPress={onProceed}
        />
      </Prerendered>
      <Prerendered isVisible={isRevealed}>
        <GradeButtons step={step} onGrade={onGrade} />
      </Prerendered>
    </View>
  );
}
