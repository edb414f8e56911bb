import { Platform, useWindowDimensions } from 'react-native';
import { LARGE_TEXT } from '../theme';

export const BROWSER_FONT_PX = 16;

const browserScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_FONT_PX;
const scaleAtLoad = Platform.OS === 'web' ? browserScale() : null;

/** The user's text size, where 1 is normal: the system's on a phone, and the default font size in a browser. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return scaleAtLoad ?? fontScale;
}

export const useLargeText = (): boolean => useTextScale() > LARGE_TEXT;
