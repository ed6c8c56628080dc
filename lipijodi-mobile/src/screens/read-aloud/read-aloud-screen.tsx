import { transliterate } from 'lipijodi-content';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { Announcer } from '@/components/ui/announcer';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Prerendered } from '@/components/ui/prerendered';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { UiText } from '@/components/ui/ui-text';
import { useCourse } from '@/hooks/use-course';
import { useLayout } from '@/hooks/use-layout';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { scriptNames, t } from '@/i18n/translate';
import { scoreDrill } from '@/learning/drill';
import { DRILL_LEVELS } from '@/learning/drill-items';
import { MarkButtons } from '@/screens/read-aloud/mark-buttons';
import { Reading } from '@/screens/read-aloud/reading';
import { useKeys } from '@/web/keys';

const LEVELS = DRILL_LEVELS.map((value) => ({ value, label: t(`read.${value}`) }));

export default function ReadAloudScreen(): ReactNode {
  const course = useCourse();
  const { panelWidth, isTight } = useLayout();
  const { drill, proceed, mark, changeLevel } = useReadAloud(course);
  useKeys({ ' ': proceed, 1: () => mark(false), 2: () => mark(true) });

  const { item, level, checked, wordsLocked } = drill;
  const score = scoreDrill(drill);
  const fit = { size: isTight && checked ? 36 : 96, maxWidth: panelWidth };
  const reading = transliterate(item.text, course.targetScript, course.knownScript);

  return (
    <Screen
      title={t('read.title')}
      header={
        <Header
          title={t('read.title')}
          note={score.answered > 0 ? t('app.score', score) : undefined}
        />
      }
      footer={
        <>
          <Prerendered isVisible={checked}>
            <MarkButtons gotIt={drill.mark?.gotIt} onMark={mark} />
          </Prerendered>
          <Button label={t(checked ? 'app.next' : 'read.check')} onPress={proceed} />
        </>
      }
    >
      <ScrollBody>
        <Segments label={t('read.level')} options={LEVELS} value={level} onChange={changeLevel} />
        <Panel className="grow items-center justify-center">
          {wordsLocked && <Pill fill="known" icon={Lock} label={t('read.locked')} />}
          {/* Named, not read: a screen reader would otherwise do the exercise for the learner. */}
          <View accessible role="img" aria-label={t('read.item', scriptNames(course))}>
            <IndicText testID="read-item" script={course.targetScript} tone="target" fit={fit}>
              {item.text}
            </IndicText>
          </View>
          <Prerendered isVisible={checked} className="w-full items-center gap-3">
            <Reading pair={course} item={item} />
          </Prerendered>
          {!checked && (
            <UiText variant="caption" tone="muted" className="text-center">
              {t('read.prompt')}
            </UiText>
          )}
        </Panel>
        <Announcer
          message={
            checked ? t('read.announce', { reading }) : wordsLocked ? t('read.announceLocked') : ''
          }
        />
      </ScrollBody>
    </Screen>
  );
}
