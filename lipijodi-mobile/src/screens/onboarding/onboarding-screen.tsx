import { router, useLocalSearchParams } from 'expo-router';
import type { ScriptId } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { ScriptPicker } from '@/components/script-picker';
import { Screen } from '@/components/ui/screen';
import { t } from '@/i18n/translate';
import { scriptFromParam } from '@/lib/navigation';
import { ReadyStep } from '@/screens/onboarding/ready-step';
import { StepHeader } from '@/screens/onboarding/step-header';

/** Each choice pushes this screen again with one more parameter, so every kind of Back works. */
export default function OnboardingScreen(): ReactNode {
  const params = useLocalSearchParams();
  const knownScript = scriptFromParam(params.known);
  const targetScript = scriptFromParam(params.target);

  function choose(script: ScriptId): void {
    const choices = knownScript ? { known: knownScript, target: script } : { known: script };
    router.push({ pathname: '/welcome', params: choices });
  }

  if (knownScript && targetScript && knownScript !== targetScript) {
    return <ReadyStep pair={{ knownScript, targetScript }} />;
  }
  return (
    <Screen title={t('onboarding.title')} header={<StepHeader step={knownScript ? 2 : 1} />}>
      <ScriptPicker knownScript={knownScript} onChoose={choose} />
    </Screen>
  );
}
