import type { PhonemeId } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { UiText } from '@/components/ui/ui-text';
import { useCards } from '@/hooks/use-course';
import { useNow } from '@/hooks/use-now';
import { describeWhen } from '@/i18n/time-wording';
import { t } from '@/i18n/translate';
import { cardOf } from '@/learning/card';
import { nextDueAt } from '@/learning/due';
import { masteryOf } from '@/learning/mastery';
import type { Course } from '@/store/format';

interface CardStatusProps {
  course: Course;
  phonemeId: PhonemeId;
}

export function CardStatus({ course, phonemeId }: CardStatusProps): ReactNode {
  const card = cardOf(useCards(course), phonemeId);
  const now = useNow();
  const mastery = masteryOf(card);
  const dueAt = nextDueAt([card], now);

  return (
    <Panel className="flex-row flex-wrap items-center justify-between">
      <Pill fill={mastery} label={t(`mastery.${mastery}`)} />
      <UiText variant="caption" tone="muted" className="shrink">
        {dueAt === null
          ? t('letter.notScheduled')
          : t('letter.due', { when: describeWhen(dueAt, now) })}
      </UiText>
    </Panel>
  );
}
