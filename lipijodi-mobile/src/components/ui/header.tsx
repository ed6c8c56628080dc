import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { UiText } from '@/components/ui/ui-text';
import { t } from '@/i18n/translate';
import { goBack } from '@/lib/navigation';

interface HeaderProps {
  title: string;
  /** A quiet remark at the far end. */
  note?: string;
  /** Takes the place of the Back button on a screen with nothing behind it. */
  leading?: ReactNode;
}

export function Header({ title, note, leading }: HeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {leading ?? (
        <IconButton icon={ChevronLeft} label={t('app.back')} repeatable onPress={goBack} />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <UiText role="heading" variant="barTitle" className="shrink">
          {title}
        </UiText>
        {note !== undefined && (
          <UiText variant="barNote" tone="muted" className="shrink">
            {note}
          </UiText>
        )}
      </View>
    </View>
  );
}

interface RunHeaderProps {
  label: string;
  done: number;
  total: number;
  children?: ReactNode;
}

/** For a screen that works through a fixed number of cards or questions. */
export function RunHeader({ label, done, total, children }: RunHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon={X} label={t('app.close')} onPress={goBack} />
      <ProgressBar label={label} value={done} max={total} />
      <UiText variant="barNote" tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {t('app.count', { done, total })}
      </UiText>
      {children}
    </View>
  );
}
