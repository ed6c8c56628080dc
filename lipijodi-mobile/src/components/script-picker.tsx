import { clsx } from 'clsx';
import { SCRIPT_IDS, scriptOf, type ScriptId } from 'lipijodi-content';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { LetterTile, type Side } from '@/components/letter-tile';
import { Grid } from '@/components/ui/grid';
import { Lead } from '@/components/ui/lead';
import { ScrollBody } from '@/components/ui/screen';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';

interface ScriptPickerProps {
  /** Without it this is "I can read"; with it, "I want to learn". */
  knownScript?: ScriptId;
  /** Targets that already have a course. */
  taken?: readonly ScriptId[];
  onChoose: (script: ScriptId) => void;
}

export function ScriptPicker({ knownScript, taken = [], onChoose }: ScriptPickerProps): ReactNode {
  const { hasLargeText } = useLayout();
  const [chosen, setChosen] = useState<ScriptId>();
  const title = t(knownScript ? 'onboarding.targetTitle' : 'onboarding.knownTitle');
  const body = knownScript
    ? t('onboarding.targetLead', { known: scriptOf(knownScript).name })
    : t('onboarding.knownLead');

  return (
    <ScrollBody>
      <Lead title={title} body={body} />
      <Grid role="radiogroup" aria-label={title} columns={hasLargeText ? 1 : 2}>
        {SCRIPT_IDS.filter((id) => id !== knownScript).map((id) => (
          <ScriptCard
            key={id}
            id={id}
            side={knownScript ? 'target' : 'known'}
            isChosen={id === chosen}
            isTaken={id !== chosen && taken.includes(id)}
            onPress={() => {
              setChosen(id);
              onChoose(id);
            }}
          />
        ))}
      </Grid>
    </ScrollBody>
  );
}

interface ScriptCardProps {
  id: ScriptId;
  side: Side;
  isChosen: boolean;
  isTaken: boolean;
  onPress: () => void;
}

function ScriptCard({ id, side, isChosen, isTaken, onPress }: ScriptCardProps): ReactNode {
  const { name, ownName, languages } = scriptOf(id);
  const detail = isTaken ? t('onboarding.taken') : languages.join(', ');
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={[name, ownName, detail].filter(Boolean).join(', ')}
      disabled={isTaken}
      onPress={onPress}
      className={clsx(
        'grow items-center rounded-card bg-card',
        isChosen ? 'border-2 border-primary p-[9px]' : 'border border-line p-2.5',
        isTaken && 'opacity-50',
      )}
    >
      <LetterTile script={id} side={side} size={60} />
      <View className="mt-1 items-center">
        <IndicText script={id} tone="ink" fit={{ size: 19, maxWidth: 112, height: 30 }}>
          {ownName}
        </IndicText>
        <UiText variant="label">{name}</UiText>
        {detail !== '' && (
          <UiText variant="small" tone="muted" className="text-center">
            {detail}
          </UiText>
        )}
      </View>
    </Tappable>
  );
}
