import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useStores } from '@/hooks/use-services';
import { pairName, t } from '@/i18n/translate';
import { saveOrWarn, showSuccess } from '@/lib/toasts';
import type { Course } from '@/store/format';

interface ResetDialogProps {
  course: Course;
  onClose: () => void;
}

export function ResetDialog({ course, onClose }: ResetDialogProps): ReactNode {
  const deck = useStores().deckOf(course);

  async function reset(): Promise<void> {
    if (await saveOrWarn(deck.reset())) showSuccess(t('settings.resetDone'));
  }

  return (
    <ConfirmDialog
      title={t('settings.resetTitle', { pair: pairName(course) })}
      body={t('settings.resetBody')}
      confirmLabel={t('settings.resetConfirm')}
      onConfirm={reset}
      onClose={onClose}
    />
  );
}
