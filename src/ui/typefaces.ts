import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import mathFile from 'katex/dist/fonts/KaTeX_Main-Regular.ttf';
import mathItalicFile from 'katex/dist/fonts/KaTeX_Math-Italic.ttf';
import { fonts } from './theme';

/** The browser's text size preference. Phones apply theirs inside React Native's Text. */
export const BROWSER_FONT_SCALE: number = 1;

export function getFontFamily(isBold: boolean): string {
  return isBold ? fonts.bold : fonts.regular;
}

/** True once the bundled fonts have loaded, or have failed to. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.bold]: Inter_600SemiBold,
    [fonts.math]: mathFile,
    [fonts.mathItalic]: mathItalicFile,
  });
  return isLoaded || error !== null;
}
