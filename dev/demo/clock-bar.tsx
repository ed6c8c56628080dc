import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';

import type { MovableClock } from './movable-clock';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const JUMPS = { '+10 min': 10 * MINUTE_MS, '+1 day': DAY_MS };

interface ClockBarProps {
  clock: MovableClock;
  onStartOver: () => void;
}

export function ClockBar({ clock, onStartOver }: ClockBarProps): ReactNode {
  const aheadMs = useStore(clock, (state) => state.aheadMs);
  const button = (label: string, onPress: () => void): ReactNode => (
    <Tappable key={label} repeatable className="min-h-11 justify-center" onPress={onPress}>
      <Pill label={label} />
    </Tappable>
  );

  return (
    <SafeAreaView edges={['bottom']} className="border-t border-line bg-card">
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <UiText variant="small" tone="muted">
          Day +{Math.floor(aheadMs / DAY_MS)}
        </UiText>
        {Object.entries(JUMPS).map(([label, ms]) =>
          button(label, () => clock.setState({ aheadMs: aheadMs + ms })),
        )}
        {button('Start over', onStartOver)}
      </View>
    </SafeAreaView>
  );
}
