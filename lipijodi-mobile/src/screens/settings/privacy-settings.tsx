import ShieldX from 'lucide-react-native/icons/shield-x';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { StatsSwitch } from '@/components/stats-switch';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ActionRow, RowDivider } from '@/components/ui/option-row';
import { useProfile } from '@/hooks/use-profile';
import { useServices, useStores } from '@/hooks/use-services';
import { t } from '@/i18n/translate';
import { saveOrWarn, showSuccess } from '@/lib/toasts';
import { SettingsGroup } from '@/screens/settings/settings-group';
import type { Profile } from '@/store/format';

const hasPendingDeletion = (profile: Profile): boolean => profile.pendingDeletions.length > 0;

export function PrivacySettings(): ReactNode {
  const { profile, outbox } = useStores();
  const hasServer = useServices().stats !== null;
  const statsEnabled = useProfile(({ settings }) => settings.statsEnabled);
  const isPending = useProfile(hasPendingDeletion) && hasServer;
  const isQueueUnreadable = useStore(outbox, ({ fault }) => fault !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteData(): Promise<void> {
    if (!(await saveOrWarn(outbox.requestDeletion()))) return;
    await outbox.flush();
    if (!hasPendingDeletion(profile.getState().value)) showSuccess(t('settings.deleteDone'));
  }

  return (
    <SettingsGroup title={t('settings.privacy')}>
      <StatsSwitch
        isOn={statsEnabled}
        hint={statsEnabled && isQueueUnreadable ? t('settings.statsUnreadable') : undefined}
        onChange={(isOn) => saveOrWarn(outbox.setEnabled(isOn))}
      />
      <RowDivider />
      <ActionRow
        icon={ShieldX}
        label={t('settings.deleteData')}
        hint={t(isPending ? 'settings.deletePending' : 'settings.deleteDataHint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteDataTitle')}
          body={t('settings.deleteDataBody')}
          confirmLabel={t('settings.deleteDataConfirm')}
          onConfirm={deleteData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SettingsGroup>
  );
}
