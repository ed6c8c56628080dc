import type { ReactNode } from 'react';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';

import { useColors } from '@/hooks/use-colors';

// On the web Reanimated runs only its own animations, and warns about sonner's.
const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

export function Toasts(): ReactNode {
  const { card, line, ink } = useColors();
  const style = { backgroundColor: card, borderColor: line, borderWidth: 1 };
  return (
    <Toaster
      position="top-center"
      // The overlay would take VoiceOver's focus away from the screen.
      fullWindowOverlay={false}
      animation={ANIMATION}
      toastOptions={{ style, titleStyle: { color: ink } }}
    />
  );
}
