import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  body: string;
  isProblem?: boolean;
}

/** The centre of a finished, empty or failed screen. */
export function Notice({ icon, title, body, isProblem = false }: NoticeProps): ReactNode {
  const { isTight } = useLayout();
  return (
    <View className="grow items-center justify-center gap-2 py-3">
      <View
        className={clsx(
          'mb-1 items-center justify-center rounded-full',
          isTight ? 'size-16' : 'size-[88px]',
          isProblem ? 'bg-danger-fill' : 'bg-accent',
        )}
      >
        <Icon icon={icon} tone={isProblem ? 'danger' : 'onAccent'} size={isTight ? 32 : 44} />
      </View>
      <UiText role="heading" variant="title" className="text-center">
        {title}
      </UiText>
      <UiText tone="muted" className="text-center">
        {body}
      </UiText>
    </View>
  );
}
