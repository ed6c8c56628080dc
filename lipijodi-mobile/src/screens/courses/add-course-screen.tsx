import { router, useLocalSearchParams } from 'expo-router';
import type { ScriptId } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { ScriptPicker } from '@/components/script-picker';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';
import { useStartCourse } from '@/hooks/use-start-course';
import { t } from '@/i18n/translate';
import { goHome, scriptFromParam } from '@/lib/navigation';

export default function AddCourseScreen(): ReactNode {
  const knownScript = scriptFromParam(useLocalSearchParams().known);
  const courses = useProfile((profile) => profile.courses);
  const startCourse = useStartCourse();
  const taken = courses
    .filter((course) => course.knownScript === knownScript)
    .map((course) => course.targetScript);
  const note = t('onboarding.step', { step: knownScript ? 2 : 1, steps: 2 });

  async function choose(script: ScriptId): Promise<void> {
    if (!knownScript) router.push({ pathname: '/add-course', params: { known: script } });
    else if (await startCourse({ knownScript, targetScript: script })) goHome();
  }

  return (
    <Screen title={t('courses.add')} header={<Header title={t('courses.add')} note={note} />}>
      <ScriptPicker knownScript={knownScript} taken={taken} onChoose={choose} />
    </Screen>
  );
}
