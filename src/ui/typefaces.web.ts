import { loadAsync, useFonts } from 'expo-font';
import regularLatinFile from 'inter-ui/web-latin/Inter-Regular-subset.woff2';
import boldLatinFile from 'inter-ui/web-latin/Inter-SemiBold-subset.woff2';
import regularFullFile from 'inter-ui/web/Inter-Regular.woff2';
import boldFullFile from 'inter-ui/web/Inter-SemiBold.woff2';
import mathFile from 'katex/dist/fonts/KaTeX_Main-Regular.woff2';
import mathItalicFile from 'katex/dist/fonts/KaTeX_Math-Italic.woff2';
import { useEffect } from 'react';
import { fonts } from './theme';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** The browser's text size preference, which react-native-web's pixel sizes would ignore. */
export const BROWSER_FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

export function getFontFamily(isBold: boolean): string {
  const family = isBold ? fonts.bold : fonts.regular;
  return `${family}, ${family}-Full, sans-serif`;
}

/** True once the Latin subsets (100 KB) have loaded. Superscripts and Greek (220 KB) follow after the first screen. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: regularLatinFile,
    [fonts.bold]: boldLatinFile,
    [fonts.math]: mathFile,
    [fonts.mathItalic]: mathItalicFile,
  });
  useEffect(() => {
    if (!isLoaded) return;
    loadAsync({ [`${fonts.regular}-Full`]: regularFullFile, [`${fonts.bold}-Full`]: boldFullFile }).catch(console.warn);
  }, [isLoaded]);
  return isLoaded || error !== null;
}
