import { scriptOf, type ScriptId } from 'lipijodi-content';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { SpeakerButton } from '@/components/speaker';
import { RowDivider } from '@/components/ui/option-row';
import { Segments } from '@/components/ui/segments';
import { UiText } from '@/components/ui/ui-text';
import { useProfile } from '@/hooks/use-profile';
import { useStores } from '@/hooks/use-services';
import { useSpeech } from '@/hooks/use-speech';
import { t } from '@/i18n/translate';
import { saveOrWarn } from '@/lib/toasts';
import { SettingsGroup } from '@/screens/settings/settings-group';
import { StepperRow } from '@/screens/settings/stepper-row';
import { RANGES } from '@/store/format';

/** No value is more than five steps from one of these. */
const DAILY_PRESETS = [0, 10, 20, 30, 40, 50].map((value) => ({
  value,
  label: String(value),
  spokenLabel: t('settings.presetLabel', { count: value }),
}));

const SAMPLE_HINT = t(Platform.OS === 'ios' ? 'settings.sampleIos' : 'settings.sample');

interface PracticeSettingsProps {
  script: ScriptId;
}

export function PracticeSettings({ script }: PracticeSettingsProps): ReactNode {
  const { profile } = useStores();
  const { newPerDay, speechRate } = useProfile(({ settings }) => settings);
  const speak = useSpeech(script);
  const sample = scriptOf(script).ownName;

  async function stepRate(direction: -1 | 1): Promise<void> {
    if (await saveOrWarn(profile.stepSetting('speechRate', direction))) speak?.(sample);
  }

  return (
    <SettingsGroup title={t('settings.practice')}>
      <StepperRow
        icon={Layers}
        label={t('settings.newPerDay')}
        value={newPerDay}
        valueText={String(newPerDay)}
        range={RANGES.newPerDay}
        onStep={(direction) => saveOrWarn(profile.stepSetting('newPerDay', direction))}
      />
      <View className="-mx-2.5">
        <Segments
          label={t('settings.presets')}
          options={DAILY_PRESETS}
          value={newPerDay}
          onChange={(value) => saveOrWarn(profile.changeSettings({ newPerDay: value }))}
        />
      </View>
      <RowDivider />
      <StepperRow
        icon={Gauge}
        label={t('settings.speechRate')}
        value={speechRate}
        valueText={t('settings.rate', { rate: speechRate.toFixed(1) })}
        range={RANGES.speechRate}
        onStep={stepRate}
      />
      <View className="flex-row items-center justify-between gap-3">
        <UiText variant="caption" tone="muted" className="shrink">
          {speak ? SAMPLE_HINT : t('speech.noVoice')}
        </UiText>
        <SpeakerButton script={script} text={sample} label={t('settings.sample')} />
      </View>
    </SettingsGroup>
  );
}
