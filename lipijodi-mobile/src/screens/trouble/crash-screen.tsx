import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ProblemScreen } from '@/components/problem-screen';
import { Button } from '@/components/ui/button';
import { t } from '@/i18n/translate';
import { goHome } from '@/lib/navigation';

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function recover(): void {
    goHome();
    // The screen that crashed may be Home itself.
    void retry();
  }

  return (
    <ProblemScreen title={t('crash.title')} body={t('crash.body')}>
      <Button label={t('crash.home')} onPress={recover} />
    </ProblemScreen>
  );
}
