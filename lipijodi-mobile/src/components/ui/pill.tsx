import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { type Tone, UiText } from '@/components/ui/ui-text';

const VARIANTS = {
  target: { box: 'bg-target-fill', tone: 'target' },
  known: { box: 'bg-known-fill', tone: 'known' },
  notStarted: { box: 'bg-not-started', tone: 'muted' },
  learning: { box: 'bg-learning', tone: 'ink' },
  young: { box: 'bg-young', tone: 'ink' },
  mastered: { box: 'bg-mastered', tone: 'onMastered' },
} satisfies Record<string, { box: string; tone: Tone }>;

type Fill = keyof typeof VARIANTS;

/** The text colour that is readable on a fill. */
export function toneOn(fill: Fill): Tone {
  return VARIANTS[fill].tone;
}

interface PillProps {
  label: string;
  fill?: Fill;
  icon?: LucideIcon;
}

export function Pill({ label, fill = 'target', icon }: PillProps): ReactNode {
  const { box, tone } = VARIANTS[fill];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1.5 rounded-2xl px-3 py-1.5', box)}>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <UiText variant="barLabel" tone={tone} className="shrink text-center">
        {label}
      </UiText>
    </View>
  );
}
