import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { UiText } from '@/components/ui/ui-text';
import { t } from '@/i18n/translate';

interface ConfirmDialogProps {
  title: string;
  /** Says what will be lost. */
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        className="flex-1 items-center justify-center bg-scrim/60 px-5 py-14"
      >
        <View className="w-full max-w-[400px] shrink gap-2 rounded-3xl border border-line bg-card p-5">
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            className="mb-3 grow-0 web:outline-none"
            contentContainerClassName="gap-2"
          >
            <UiText role="heading" variant="heading">
              {title}
            </UiText>
            <UiText tone="muted">{body}</UiText>
          </ScrollView>
          <Button variant="danger" label={confirmLabel} onPress={confirm} />
          <Button variant="outline" label={t('app.cancel')} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
