import * as ExpoSpeech from 'expo-speech';

import type { Speech, Utterance, Voice } from '@/lib/speech';

/** Neither phone reports speech that fails to start, so silence for this long counts as an error. */
const START_TIMEOUT_MS = 5000;

export function createDeviceSpeech(): Speech {
  let latest: Utterance | undefined;

  function speak(utterance: Utterance): void {
    latest = utterance;
    const { text, voice, rate } = utterance;
    const timer = setTimeout(onError, START_TIMEOUT_MS);

    function onError(): void {
      clearTimeout(timer);
      // Browsers report an utterance that was cut off by the next one as an error.
      if (latest === utterance) utterance.onError();
    }

    const options: ExpoSpeech.SpeechOptions = {
      // Android ignores a tag such as kn-IN, so the voice's id is what selects the language.
      voice: voice.id,
      language: voice.locale,
      rate,
      // On iOS the learner's music then only dips, where it would otherwise stop.
      useApplicationAudioSession: false,
      onStart: () => clearTimeout(timer),
      onError,
    };
    ExpoSpeech.stop()
      .then(() => latest === utterance && ExpoSpeech.speak(text, options))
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
