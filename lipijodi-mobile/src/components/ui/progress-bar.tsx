import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-2 grow rounded-full bg-line"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${(100 * value) / max}%` }} />
    </View>
  );
}
