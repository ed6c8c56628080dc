import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-3xl bg-target-fill">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spokenLabel}
            onPress={() => isChosen || onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-3xl border-4 border-target-fill',
              isChosen && 'bg-segment',
            )}
          >
            <UiText variant="barLabel" tone={isChosen ? 'target' : 'muted'} className="text-center">
              {option.label}
            </UiText>
          </Tappable>
        );
      })}
    </View>
  );
}
