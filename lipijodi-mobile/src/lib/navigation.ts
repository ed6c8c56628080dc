import { router } from 'expo-router';
import { type PhonemeId, SCRIPT_IDS, type ScriptId } from 'lipijodi-content';

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };

/** A screen opened from a link has nothing behind it, so Home stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

export function openLetter(id: PhonemeId): void {
  router.push({ pathname: '/letter/[id]', params: { id } });
}

/** A link can hold anything. */
export function scriptFromParam(param: unknown): ScriptId | undefined {
  return SCRIPT_IDS.find((id) => id === param);
}
