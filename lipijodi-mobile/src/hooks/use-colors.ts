import { Appearance } from 'react-native';
import { create } from 'zustand';

import { type Colors, PALETTE } from '@/lib/palette';

const currentColors = (): Colors =>
  PALETTE[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

/** For what cannot take a class on the phone: icons, SVG fills and native containers. */
export const useColors = create(currentColors);

Appearance.addChangeListener(() => useColors.setState(currentColors(), true));
