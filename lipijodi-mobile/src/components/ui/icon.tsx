import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/components/ui/ui-text';
import { useColors } from '@/hooks/use-colors';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Drawing, tone = 'ink', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
}
