import { toast } from 'sonner-native';
import { create } from 'zustand';

import { t } from '@/i18n/translate';
import { tellVoiceOver } from '@/lib/voice-over';

/** The toaster mounts with the first toast, which keeps Reanimated out of app startup. */
export const useHasShownToast = create(() => false);

function showToast(variant: 'error' | 'success', message: string): void {
  useHasShownToast.setState(true);
  // `message` is the id, so a repeated failure updates the existing toast.
  toast[variant](message, { id: message });
  tellVoiceOver(message);
}

export function showError(message: string): void {
  showToast('error', message);
}

export function showSuccess(message: string): void {
  showToast('success', message);
}

/** Waits for a stored change, and tells the learner if it failed. True if it was saved. */
export async function saveOrWarn(change: Promise<unknown>): Promise<boolean> {
  try {
    await change;
    return true;
  } catch {
    showError(t('storage.writeFailed'));
    return false;
  }
}
