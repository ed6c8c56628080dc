import { comparison } from 'lipijodi-content';
import { type ReactNode, useState } from 'react';

import { LetterPreview } from '@/components/letter-preview';
import { PairTiles } from '@/components/letter-tile';
import { StatsSwitch } from '@/components/stats-switch';
import { Button } from '@/components/ui/button';
import { Lead } from '@/components/ui/lead';
import { Panel, StageSection } from '@/components/ui/panel';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { useProfile } from '@/hooks/use-profile';
import { useStartCourse } from '@/hooks/use-start-course';
import { pairName, t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';
import { teachingIds } from '@/learning/letters';
import { StepHeader } from '@/screens/onboarding/step-header';

interface ReadyStepProps {
  pair: ScriptPair;
}

export function ReadyStep({ pair }: ReadyStepProps): ReactNode {
  const { isTight } = useLayout();
  const startCourse = useStartCourse();
  const storedChoice = useProfile(({ settings }) => settings.statsEnabled);
  const [statsEnabled, setStatsEnabled] = useState(storedChoice);
  const rows = comparison(pair.knownScript, pair.targetScript);
  const sizes = { letters: rows.length, exact: rows.filter(({ exact }) => exact).length };

  // The switch stays beside Start, so that nobody starts without having seen it.
  const footer = (
    <>
      <Panel>
        <StatsSwitch isOn={statsEnabled} onChange={setStatsEnabled} />
      </Panel>
      <Button label={t('onboarding.start')} onPress={() => startCourse(pair, { statsEnabled })} />
    </>
  );

  return (
    <Screen title={t('onboarding.title')} header={<StepHeader step={3} />} footer={footer}>
      <ScrollBody>
        <Lead title={t('onboarding.readyTitle')} body={t('onboarding.readyLead')} />
        <Panel className="grow items-center justify-center">
          <PairTiles pair={pair} size={isTight ? 56 : 96} />
          <UiText variant="heading" className="text-center">
            {pairName(pair)}
          </UiText>
          <UiText tone="muted" className="text-center">
            {t('onboarding.readySize', sizes)}
          </UiText>
          {!isTight && (
            <StageSection title={t('onboarding.firstLetters')}>
              <LetterPreview pair={pair} letters={teachingIds(pair.targetScript)} />
            </StageSection>
          )}
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
