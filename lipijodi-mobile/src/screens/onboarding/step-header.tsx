import type { ReactNode } from 'react';

import { BrandMark } from '@/components/ui/brand-mark';
import { Header } from '@/components/ui/header';
import { t } from '@/i18n/translate';

interface StepHeaderProps {
  step: 1 | 2 | 3;
}

export function StepHeader({ step }: StepHeaderProps): ReactNode {
  return (
    <Header
      title={t('app.name')}
      note={t('onboarding.step', { step, steps: 3 })}
      leading={step === 1 ? <BrandMark width={62} /> : undefined}
    />
  );
}
