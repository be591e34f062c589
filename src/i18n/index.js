import { createInstance } from 'i18next';

import en from './en';
import es from './es';

export const LANGUAGES = ['en', 'es'];

const DEFAULT_LOCALES = { en: 'en-US', es: 'es-MX' };

// Returns a BCP 47 tag. The phone's region applies to dates and numbers when the phone lists the
// selected language. languageSetting is one of LANGUAGES or 'system'.
export function resolveLocale(languageSetting, deviceLocales) {
  const languages = languageSetting === 'system' ? LANGUAGES : [languageSetting];
  const deviceLocale = deviceLocales.find(({ languageCode }) => languages.includes(languageCode));
  return deviceLocale?.languageTag ?? DEFAULT_LOCALES[languages[0]];
}

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: locale,
    load: 'languageOnly',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
