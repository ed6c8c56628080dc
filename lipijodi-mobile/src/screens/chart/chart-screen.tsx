import { CATEGORIES, type Category, scriptDifferences } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { NoteText } from '@/components/note-text';
import { Header } from '@/components/ui/header';
import { Panel } from '@/components/ui/panel';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useCourse } from '@/hooks/use-course';
import { useFirstFrameDrawn } from '@/hooks/use-first-frame-drawn';
import { scriptNames, t } from '@/i18n/translate';
import { ChartGroup } from '@/screens/chart/chart-group';
import { GroupChips } from '@/screens/chart/group-chips';
import { useGroupScroll } from '@/screens/chart/use-group-scroll';

const FIRST_GROUP: readonly Category[] = CATEGORIES.slice(0, 1);

export default function ChartScreen(): ReactNode {
  const course = useCourse();
  const { scrollRef, current, jumpTo, onScroll, onGroupLayout } = useGroupScroll();
  const groups = useFirstFrameDrawn() ? CATEGORIES : FIRST_GROUP;
  const header = (
    <>
      <Header title={t('chart.title')} note={t('chart.legend')} />
      <GroupChips current={current} onChoose={jumpTo} />
    </>
  );

  return (
    <Screen title={t('chart.title')} header={header}>
      <ScrollBody ref={scrollRef} onScroll={onScroll} scrollEventThrottle={64}>
        <Panel title={t('chart.differences', scriptNames(course))}>
          {scriptDifferences(course.knownScript, course.targetScript).map((line) => (
            <NoteText key={line} pair={course} variant="smallNote" className="-mt-1.5">
              {line}
            </NoteText>
          ))}
        </Panel>
        {groups.map((category) => (
          <ChartGroup key={category} pair={course} category={category} onLayout={onGroupLayout} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
