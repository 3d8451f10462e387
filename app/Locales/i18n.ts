// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { type Language, LANGUAGES } from '@Types/language';
import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES = {
  ja: { translation: ja },
  en: { translation: en },
  zh: { translation: zh },
  ko: { translation: ko },
  es: { translation: es },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React Native renders text as text. Code that builds HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the first of the device's `languageCodes` that the app has, or English. */
export function findSupportedLanguage(languageCodes: readonly (string | null)[]): Language {
  const isSupported = (code: string | null): code is Language =>
    LANGUAGES.some((language) => language === code);
  return languageCodes.find(isSupported) ?? 'en';
}
