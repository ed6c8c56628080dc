import { scriptOf, type ScriptId } from 'lipijodi-content';

export interface Voice {
  id: string;
  /** A BCP 47 tag, such as `kn-IN`. */
  locale: string;
  needsNetwork: boolean;
}

export interface Utterance {
  text: string;
  voice: Voice;
  rate: number;
  onError: () => void;
}

export interface Speech {
  /** Never settles in a browser that has no voices, so nothing may wait on it. */
  listVoices: () => Promise<Voice[]>;
  /** Cuts off whatever is being said. */
  speak: (utterance: Utterance) => void;
}

/** The best voice for a script: its main language, then one that works offline, then its region. */
export function chooseVoice(voices: readonly Voice[], script: ScriptId): Voice | undefined {
  const { ttsLocale, fallbackTtsLocales } = scriptOf(script);
  return [ttsLocale, ...fallbackTtsLocales].flatMap((locale) => {
    const rank = (voice: Voice): number =>
      (voice.needsNetwork ? 2 : 0) + (voice.locale === locale ? 0 : 1);
    return voices
      .filter((voice) => languageOf(voice.locale) === languageOf(locale))
      .sort((a, b) => rank(a) - rank(b));
  })[0];
}

function languageOf(locale: string): string {
  return locale.toLowerCase().replace(/[-_].*/, '');
}
