import { type ReactNode, useState } from 'react';

import { ProblemScreen } from '@/components/problem-screen';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useStores } from '@/hooks/use-services';
import { t } from '@/i18n/translate';
import { saveOrWarn } from '@/lib/toasts';
import type { Fault } from '@/lib/versioned-json';

interface UnreadableProfileScreenProps {
  fault: Fault;
}

export default function UnreadableProfileScreen({
  fault,
}: UnreadableProfileScreenProps): ReactNode {
  const { profile, load } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ProblemScreen title={t('storage.profileTitle')} body={t(`storage.profile.${fault}`)}>
      <Button label={t('storage.retry')} onPress={load} />
      <Button
        variant="outline"
        label={t('storage.rebuild')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('storage.rebuildTitle')}
          body={t('storage.rebuildBody')}
          confirmLabel={t('storage.rebuildConfirm')}
          onConfirm={() => saveOrWarn(profile.rebuild())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ProblemScreen>
  );
}
