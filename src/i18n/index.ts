import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

/** Selects the number and date formats, and the language where a catalog exists. A malformed tag selects English. */
export function setLocale(locale: string): void {
  let resolvedLocale = 'en';
  try {
    resolvedLocale = new Intl.NumberFormat(locale).resolvedOptions().locale;
  } catch {
    console.warn(`locale must be a BCP 47 tag, received "${locale}"`);
  }
  void i18n.changeLanguage(resolvedLocale);
}

/** For code outside components. Components call `useTranslation`, which re-renders them when the locale changes. */
export const translate = i18n.t;
export { useTranslation } from 'react-i18next';
