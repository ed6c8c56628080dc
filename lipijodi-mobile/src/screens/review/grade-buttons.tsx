import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { useLayout } from '@/hooks/use-layout';
import { describeInterval } from '@/i18n/time-wording';
import { t } from '@/i18n/translate';
import { type Grade, GRADES } from '@/learning/card';
import { intervalAfter } from '@/learning/scheduler';
import type { Step } from '@/learning/sitting-plan';

const VARIANTS: Record<Grade, ButtonVariant> = {
  again: 'danger',
  hard: 'outline',
  good: 'primary',
  easy: 'success',
};

interface GradeButtonsProps {
  step: Step;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ step, onGrade }: GradeButtonsProps): ReactNode {
  const { hasLargeText } = useLayout();

  if (step.kind !== 'ask') {
    return (
      <Grid columns={2} gap={8}>
        <Button
          variant="danger"
          label={t('review.notYet')}
          className="grow"
          onPress={() => onGrade('again')}
        />
        <Button label={t('app.gotIt')} className="grow" onPress={() => onGrade('good')} />
      </Grid>
    );
  }
  return (
    <Grid columns={hasLargeText ? 2 : 4} gap={8}>
      {GRADES.map((grade) => (
        <Button
          key={grade}
          variant={VARIANTS[grade]}
          label={t(`grade.${grade}`)}
          detail={describeInterval(intervalAfter(step.card, grade))}
          onPress={() => onGrade(grade)}
        />
      ))}
    </Grid>
  );
}
