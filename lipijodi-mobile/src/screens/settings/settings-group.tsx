import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel, SectionTitle } from '@/components/ui/panel';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="px-1">
        <SectionTitle>{title}</SectionTitle>
      </View>
      <Panel>{children}</Panel>
    </View>
  );
}
