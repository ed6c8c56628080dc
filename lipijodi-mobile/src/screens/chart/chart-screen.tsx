import { CATEGORIES, type Category } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/ui/header';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useCourse } from '@/hooks/use-course';
import { useFirstFrameDrawn } from '@/hooks/use-first-frame-drawn';
import { t } from '@/i18n/translate';
import { ChartGroup } from '@/screens/chart/chart-group';
import { GroupChips } from '@/screens/chart/group-chips';
import { ScriptDifferences } from '@/screens/chart/script-differences';
import { useGroupScroll } from '@/screens/chart/use-group-scroll';

const FIRST_GROUP: readonly Category[] = CATEGORIES.slice(0, 1);

export default function ChartScreen(): ReactNode {
  const course = useCourse();
  const { scrollRef, current, jumpTo, onScroll, onIntroLayout, onGroupLayout } = useGroupScroll();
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
        <View onLayout={onIntroLayout}>
          <ScriptDifferences pair={course} />
        </View>
        <View className="gap-3">
          {groups.map((category) => (
            <ChartGroup key={category} pair={course} category={category} onLayout={onGroupLayout} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
