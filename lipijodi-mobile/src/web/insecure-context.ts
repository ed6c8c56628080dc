import { Platform } from 'react-native';

const UUID_LENGTH = 36;

/** True on plain HTTP other than localhost, where browsers omit `crypto.randomUUID`. */
export function isInsecureWebContext(): boolean {
  return Platform.OS === 'web' && !window.isSecureContext;
}

/** The browser ends every blob URL with a new UUID, in any context. */
export function generateBlobUuid(): string {
  const url = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(url);
  return url.slice(-UUID_LENGTH);
}
