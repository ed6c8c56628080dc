import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { useColors } from '@/hooks/use-colors';

export function Toasts(): ReactNode {
  const { card, line, ink } = useColors();
  const style = { backgroundColor: card, borderColor: line, borderWidth: 1 };
  return <Toaster position="top-center" toastOptions={{ style, titleStyle: { color: ink } }} />;
}
