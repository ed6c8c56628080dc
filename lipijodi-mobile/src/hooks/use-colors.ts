import { useColorScheme } from 'react-native';

import { type Colors, PALETTE } from '@/lib/palette';

/** For what cannot take a class on the phone: icons, SVG fills and native containers. */
export function useColors(): Colors {
  return PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
