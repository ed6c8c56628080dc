import type { ScriptId } from 'lipijodi-content';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { UiText } from '@/components/ui/ui-text';
import { useSpeech } from '@/hooks/use-speech';
import { t } from '@/i18n/translate';

interface SpeakerButtonProps {
  script: ScriptId;
  text: string;
  label?: string;
}

export function SpeakerButton({
  script,
  text,
  label = t('speech.listen'),
}: SpeakerButtonProps): ReactNode {
  const speak = useSpeech(script);
  return (
    <IconButton
      variant="round"
      icon={speak ? Volume2 : VolumeOff}
      label={label}
      accessibilityHint={speak ? undefined : t('speech.noVoice')}
      disabled={!speak}
      onPress={() => speak?.(text)}
    />
  );
}

interface SpokenLineProps extends SpeakerButtonProps {
  children?: ReactNode;
}

/** A caption with the speaker beside it, and the reason below when it cannot speak. */
export function SpokenLine({ children, ...speaker }: SpokenLineProps): ReactNode {
  return (
    <View className="max-w-full items-center gap-1">
      <View className="max-w-full flex-row items-center gap-3">
        {children}
        <SpeakerButton {...speaker} />
      </View>
      <MissingVoiceHint script={speaker.script} className="text-center" />
    </View>
  );
}

interface MissingVoiceHintProps {
  script: ScriptId;
  className?: string;
}

/** Explains a disabled `SpeakerButton`. Renders nothing if `script` has a voice. */
export function MissingVoiceHint({ script, className }: MissingVoiceHintProps): ReactNode {
  const hasVoice = useSpeech(script) !== null;
  if (hasVoice) return null;
  return (
    <UiText variant="cell" tone="muted" className={className}>
      {t('speech.noVoice')}
    </UiText>
  );
}
