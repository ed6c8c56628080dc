import type { ScriptId } from 'lipijodi-content';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/hooks/use-services';
import { t } from '@/i18n/translate';
import { chooseVoice } from '@/lib/speech';
import { showError } from '@/lib/toasts';

/** Says text in a script's language at the learner's rate. Null if the device has no such voice. */
export function useSpeech(script: ScriptId): ((text: string) => void) | null {
  const { speech } = useServices();
  const stores = useStores();
  const voices = useStore(stores.voices, (state) => state.voices);
  const voice = chooseVoice(voices, script);
  if (!voice) return null;

  return (text) => {
    const rate = stores.profile.getState().value.settings.speechRate;
    speech.speak({ text, voice, rate, onError: () => showError(t('speech.failed')) });
  };
}
