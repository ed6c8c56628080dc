import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { type FontSource, loadAsync } from 'expo-font';
import type { ScriptId } from 'lipijodi-content';
import { useEffect } from 'react';
import { create } from 'zustand';

const FONT_FILES: Record<ScriptId, FontSource> = {
  deva: NotoSansDevanagari_400Regular,
  beng: NotoSansBengali_400Regular,
  guru: NotoSansGurmukhi_400Regular,
  gujr: NotoSansGujarati_400Regular,
  taml: NotoSansTamil_400Regular,
  telu: NotoSansTelugu_400Regular,
  knda: NotoSansKannada_400Regular,
  mlym: NotoSansMalayalam_400Regular,
};

/** No family means that the font failed to load, and the system's own draws the script. */
interface ScriptFont {
  fontFamily?: string;
}

const useFonts = create<Partial<Record<ScriptId, ScriptFont>>>(() => ({}));
const requested = new Set<ScriptId>();

function requestFont(script: ScriptId): void {
  if (requested.has(script)) return;
  requested.add(script);
  const fontFamily = `NotoSans-${script}`;
  loadAsync(fontFamily, FONT_FILES[script]).then(
    () => useFonts.setState({ [script]: { fontFamily } }),
    () => useFonts.setState({ [script]: {} }),
  );
}

/** Loads a font when it is first shown, so no screen waits for the others. Undefined until then. */
export function useScriptFont(script: ScriptId): ScriptFont | undefined {
  useEffect(() => requestFont(script), [script]);
  return useFonts((fonts) => fonts[script]);
}
