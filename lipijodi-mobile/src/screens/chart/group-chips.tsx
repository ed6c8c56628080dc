import { clsx } from 'clsx';
import { CATEGORIES, type Category } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';

// VoiceOver has no trait for a tab, and would not call it a control at all.
const CHIP_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface GroupChipsProps {
  current: Category;
  onChoose: (category: Category) => void;
}

export function GroupChips({ current, onChoose }: GroupChipsProps): ReactNode {
  const { isNarrow } = useLayout();
  return (
    <View role="tablist" className="flex-row flex-wrap gap-1">
      {CATEGORIES.map((category) => {
        const isCurrent = category === current;
        return (
          <Tappable
            key={category}
            role={CHIP_ROLE}
            aria-selected={isCurrent}
            onPress={() => onChoose(category)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-full px-1.5',
              isCurrent ? 'bg-primary' : 'bg-target-fill',
            )}
          >
            <UiText
              variant={isNarrow ? 'cell' : 'barLabel'}
              tone={isCurrent ? 'onPrimary' : 'target'}
            >
              {t(`chart.${category}`)}
            </UiText>
          </Tappable>
        );
      })}
    </View>
  );
}
