import * as ExpoSpeech from 'expo-speech';

import type { Speech, Utterance, Voice } from '@/lib/speech';

export function createDeviceSpeech(): Speech {
  let latest: Utterance | undefined;

  function speak(utterance: Utterance): void {
    latest = utterance;
    const { text, voice, rate } = utterance;
    // Browsers report an utterance that was cut off by the next one as an error.
    const onError = (): void => {
      if (latest === utterance) utterance.onError();
    };
    // Android ignores a tag such as kn-IN, so the voice's id is what selects the language.
    const options = { voice: voice.id, language: voice.locale, rate, onError };
    ExpoSpeech.stop()
      .then(() => ExpoSpeech.speak(text, options))
      .catch(onError);
  }

  async function listVoices(): Promise<Voice[]> {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices.map((voice) => ({
      id: voice.identifier,
      locale: voice.language,
      // Browsers have a flag for it; Android says so only in the voice's name.
      needsNetwork:
        'localService' in voice ? !voice.localService : voice.identifier.endsWith('-network'),
    }));
  }

  return { listVoices, speak };
}
