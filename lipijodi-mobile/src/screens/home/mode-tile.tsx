import { clsx } from 'clsx';
import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PANEL_CLASSES } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';

interface ModeTileProps {
  href: Href;
  icon: LucideIcon;
  title: string;
  hint: string;
}

export function ModeTile({ href, icon, title, hint }: ModeTileProps): ReactNode {
  return (
    <Tappable
      onPress={() => router.push(href)}
      className={clsx(PANEL_CLASSES, 'grow py-3.5 pl-4 pr-2')}
    >
      <View className="mb-2.5 size-10 items-center justify-center rounded-xl bg-target-fill">
        <Icon icon={icon} tone="target" size={22} />
      </View>
      <UiText variant="strong">{title}</UiText>
      <UiText variant="caption" tone="muted">
        {hint}
      </UiText>
    </Tappable>
  );
}
