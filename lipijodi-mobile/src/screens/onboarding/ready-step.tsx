import { comparison, rowOf } from 'lipijodi-content';
import { type ReactNode, useState } from 'react';

import { PairTiles } from '@/components/letter-tile';
import { SpellingTile, TileRows, tileWidth } from '@/components/spelling-tiles';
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

const PREVIEW_LETTERS = 5;

interface ReadyStepProps {
  pair: ScriptPair;
}

export function ReadyStep({ pair }: ReadyStepProps): ReactNode {
  const { knownScript, targetScript } = pair;
  const { panelWidth, isTight } = useLayout();
  const startCourse = useStartCourse();
  const [statsEnabled, setStatsEnabled] = useState(
    useProfile((profile) => profile.settings.statsEnabled),
  );
  const rows = comparison(knownScript, targetScript);
  const sizes = { letters: rows.length, exact: rows.filter(({ exact }) => exact).length };
  const start = (
    <Button label={t('onboarding.start')} onPress={() => startCourse(pair, { statsEnabled })} />
  );

  return (
    <Screen title={t('onboarding.title')} header={<StepHeader step={3} />} footer={start}>
      <ScrollBody>
        <Lead title={t('onboarding.readyTitle')} body={t('onboarding.readyLead')} />
        {/* On a small screen this shrinks, so that the switch is seen before Start is pressed. */}
        <Panel className="grow items-center justify-center">
          <PairTiles pair={pair} size={isTight ? 44 : 96} />
          <UiText variant={isTight ? 'strong' : 'heading'} className="text-center">
            {pairName(pair)}
          </UiText>
          {!isTight && (
            <>
              <UiText tone="muted" className="mb-2 text-center">
                {t('onboarding.readySize', sizes)}
              </UiText>
              <StageSection title={t('onboarding.firstLetters')}>
                <TileRows>
                  {teachingIds(targetScript)
                    .slice(0, PREVIEW_LETTERS)
                    .map((id) => (
                      <SpellingTile
                        key={id}
                        pair={pair}
                        spelling={rowOf(knownScript, targetScript, id).face}
                        width={tileWidth(panelWidth, PREVIEW_LETTERS)}
                      />
                    ))}
                </TileRows>
              </StageSection>
            </>
          )}
        </Panel>
        <Panel>
          <StatsSwitch isOn={statsEnabled} onChange={setStatsEnabled} />
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
