import { Platform } from 'react-native';

const DEFAULT_FONT_PX = 16;

/** The browser's text size setting, which react-native-web leaves out of `fontScale`. */
export const BROWSER_TEXT_SCALE: number =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX
    : 1;
