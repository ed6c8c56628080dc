import type { ReactNode } from 'react';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useColors } from '@/hooks/use-colors';
import { COLUMN_MAX_PX } from '@/hooks/use-layout';

/** Toasts appear below the header, so they never cover Back, Close or Undo. */
const HEADER_OFFSET_PX = 64;

// On the web Reanimated runs only its own animations, and warns about sonner's.
const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

export function Toasts(): ReactNode {
  const { card, line, ink } = useColors();
  const insets = useSafeAreaInsets();
  const style = { backgroundColor: card, borderColor: line, borderWidth: 1 };
  return (
    <Toaster
      position="top-center"
      offset={insets.top + HEADER_OFFSET_PX}
      positionerStyle={{ maxWidth: COLUMN_MAX_PX, alignSelf: 'center' }}
      // The overlay would take VoiceOver's focus away from the screen.
      fullWindowOverlay={false}
      animation={ANIMATION}
      toastOptions={{ style, titleStyle: { color: ink } }}
    />
  );
}
