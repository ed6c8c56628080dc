import { clsx } from 'clsx';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PairTiles } from '@/components/letter-tile';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useAgenda } from '@/hooks/use-agenda';
import { useCards } from '@/hooks/use-course';
import { useLayout } from '@/hooks/use-layout';
import { useStores } from '@/hooks/use-services';
import { pairName, t } from '@/i18n/translate';
import type { Agenda } from '@/learning/agenda';
import { countMastery } from '@/learning/mastery';
import type { Course } from '@/store/format';

interface CourseCardProps {
  course: Course;
  now: number;
  isActive: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

export function CourseCard({
  course,
  now,
  isActive,
  onOpen,
  onDelete,
}: CourseCardProps): ReactNode {
  const { isNarrow } = useLayout();
  const fault = useStore(useStores().deckOf(course), (deck) => deck.fault);
  const agenda = useAgenda(course, now);
  const counts = countMastery(course.targetScript, useCards(course));
  const name = pairName(course);
  const status = fault ? t('courses.unreadable') : describeAgenda(agenda);

  return (
    <View>
      <Tappable
        onPress={onOpen}
        className={clsx(
          'gap-3 rounded-card bg-card',
          isActive ? 'border-2 border-primary p-[15px]' : 'border border-line p-4',
        )}
      >
        <View className="flex-row items-center gap-3 pr-9">
          {!isNarrow && <PairTiles pair={course} size={42} />}
          <View className="flex-1">
            <UiText variant="strong">{name}</UiText>
            <UiText variant="caption" tone={fault ? 'danger' : 'muted'}>
              {isActive ? t('courses.active', { status }) : status}
            </UiText>
          </View>
        </View>
        {!fault && (
          <ProgressBar label={t('courses.met', counts)} value={counts.met} max={counts.total} />
        )}
      </Tappable>
      {/* Beside the card's button, not inside it, so that a screen reader reaches both. */}
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('courses.deleteLabel', { pair: name })}
        className="absolute right-1.5 top-4"
        onPress={onDelete}
      />
    </View>
  );
}

function describeAgenda({ due, fresh, nextDueAt }: Agenda): string {
  if (due.length > 0) return t('courses.due', { count: due.length });
  if (fresh.length > 0) return t('courses.new', { count: fresh.length });
  return t(nextDueAt === null ? 'mastery.notStarted' : 'app.caughtUp');
}
