import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { RowLabel } from '@/components/ui/option-row';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { Range } from '@/store/format';

interface StepperRowProps {
  icon: LucideIcon;
  label: string;
  value: number;
  valueText: string;
  range: Range;
  onStep: (direction: -1 | 1) => void;
}

export function StepperRow({
  icon,
  label,
  value,
  valueText,
  range,
  onStep,
}: StepperRowProps): ReactNode {
  const { hasLargeText } = useLayout();
  const name = label.toLowerCase();

  // Neither iOS nor Android implements `aria-live` on Text.
  const previousText = useRef(valueText);
  useEffect(() => {
    if (valueText !== previousText.current) AccessibilityInfo.announceForAccessibility(valueText);
    previousText.current = valueText;
  }, [valueText]);

  return (
    <View className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-2'}>
      <RowLabel icon={icon} label={label} />
      <View role="group" aria-label={label} className="flex-row items-center">
        <IconButton
          variant="soft"
          icon={Minus}
          label={t('settings.decrease', { name })}
          disabled={value <= range.min}
          repeatable
          onPress={() => onStep(-1)}
        />
        <UiText aria-live="polite" variant="strong" className="min-w-11 px-1 text-center">
          {valueText}
        </UiText>
        <IconButton
          variant="soft"
          icon={Plus}
          label={t('settings.increase', { name })}
          disabled={value >= range.max}
          repeatable
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
