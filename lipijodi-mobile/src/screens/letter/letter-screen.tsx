import { router, useLocalSearchParams } from 'expo-router';
import { comparison } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { LetterLesson } from '@/components/letter-lesson';
import { ProblemScreen } from '@/components/problem-screen';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { UiText } from '@/components/ui/ui-text';
import { useCourse } from '@/hooks/use-course';
import { useFirstFrameDrawn } from '@/hooks/use-first-frame-drawn';
import { useSpeech } from '@/hooks/use-speech';
import { scriptNames, t } from '@/i18n/translate';
import { goBack } from '@/lib/navigation';
import { CardStatus } from '@/screens/letter/card-status';
import { LetterInUse } from '@/screens/letter/letter-in-use';

const VOICE_ADVICE = Platform.select({
  ios: t('speech.installIos'),
  android: t('speech.installAndroid'),
  default: t('speech.installElsewhere'),
});

export default function LetterScreen(): ReactNode {
  const course = useCourse();
  const { id } = useLocalSearchParams();
  const hasVoice = useSpeech(course.targetScript) !== null;
  const isDrawn = useFirstFrameDrawn();
  const row = comparison(course.knownScript, course.targetScript).find(
    ({ phonemeId }) => phonemeId === id,
  );

  if (!row) {
    return (
      <ProblemScreen
        title={t('letter.unknownTitle')}
        body={t('letter.unknownBody', scriptNames(course))}
      >
        <Button
          variant="soft"
          label={t('letter.openChart')}
          onPress={() => router.replace('/chart')}
        />
        <Button label={t('app.back')} onPress={goBack} />
      </ProblemScreen>
    );
  }

  const category = t(`category.${row.category}`);
  return (
    <Screen
      title={t('letter.pageTitle', { category, label: row.label })}
      header={<Header title={category} />}
    >
      <ScrollBody>
        <Panel className="items-center">
          <LetterLesson
            pair={course}
            row={row}
            face={row.face}
            testIDs={{ target: 'letter-glyph', known: 'letter-match' }}
          >
            {!row.exact && <Pill fill="known" label={t('letter.closest')} />}
          </LetterLesson>
          {!hasVoice && (
            <UiText
              variant="small"
              tone="muted"
              className="w-full border-t border-line pt-3 text-center"
            >
              {VOICE_ADVICE}
            </UiText>
          )}
        </Panel>
        <CardStatus course={course} phonemeId={row.phonemeId} />
        {isDrawn && <LetterInUse course={course} row={row} />}
      </ScrollBody>
    </Screen>
  );
}
