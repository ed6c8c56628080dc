import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-3';

interface RowLabelProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  isDangerous?: boolean;
}

export function RowLabel({ icon, label, hint, isDangerous = false }: RowLabelProps): ReactNode {
  const { isNarrow } = useLayout();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {!isNarrow && <Icon icon={icon} tone={isDangerous ? 'danger' : 'target'} size={22} />}
      <View className="shrink">
        <UiText tone={isDangerous ? 'danger' : 'ink'} variant="strong">
          {label}
        </UiText>
        {hint !== undefined && (
          <UiText variant="caption" tone="muted">
            {hint}
          </UiText>
        )}
      </View>
    </View>
  );
}

interface ActionRowProps extends RowLabelProps {
  onPress: () => void;
}

export function ActionRow({ onPress, ...label }: ActionRowProps): ReactNode {
  return (
    <Tappable className={ROW_CLASSES} onPress={onPress}>
      <RowLabel {...label} />
      <Icon icon={ChevronRight} tone="muted" />
    </Tappable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...label }: SwitchRowProps): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      repeatable
      className={ROW_CLASSES}
      onPress={() => onChange(!isOn)}
    >
      <RowLabel {...label} />
      <View
        className={clsx(
          'w-[52px] rounded-full p-[3px]',
          isOn ? 'items-end bg-primary' : 'items-start bg-muted',
        )}
      >
        <View className="size-[26px] rounded-full bg-on-primary" />
      </View>
    </Tappable>
  );
}

export function RowDivider(): ReactNode {
  return <View className="h-px w-full bg-line" />;
}
