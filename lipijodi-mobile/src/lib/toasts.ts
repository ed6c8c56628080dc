import { toast } from 'sonner-native';

import { t } from '@/i18n/translate';
import { tellVoiceOver } from '@/lib/voice-over';

// The message is the id, so a repeated failure updates one toast and does not pile up.
export function showError(message: string): void {
  toast.error(message, { id: message });
  tellVoiceOver(message);
}

export function showSuccess(message: string): void {
  toast.success(message, { id: message });
  tellVoiceOver(message);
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
