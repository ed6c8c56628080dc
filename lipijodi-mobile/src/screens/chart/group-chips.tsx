import { clsx } from 'clsx';
import { CATEGORIES, type Category } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { t } from '@/i18n/translate';

interface GroupChipsProps {
  current: Category;
  onChoose: (category: Category) => void;
}

export function GroupChips({ current, onChoose }: GroupChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="-mx-5 -my-1"
      contentContainerClassName="grow gap-1.5 px-5 py-1"
    >
      {CATEGORIES.map((category) => {
        const isCurrent = category === current;
        return (
          <Tappable
            key={category}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onChoose(category)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-full px-2',
              isCurrent ? 'bg-primary' : 'bg-target-fill',
            )}
          >
            <UiText variant="label" tone={isCurrent ? 'onPrimary' : 'target'}>
              {t(`chart.${category}`)}
            </UiText>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}
