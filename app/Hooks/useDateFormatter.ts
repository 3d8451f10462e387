import { type Language, LANGUAGES } from '@Types/language';
import { createDateFormatter, type DateFormatter } from '@Utils/dateFormatter';

import { useLanguage } from './useLanguage';

/** Components share one formatter per language, and so its cache. */
const FORMATTERS = Object.fromEntries(
  LANGUAGES.map((language) => [language, createDateFormatter(language)]),
) as Record<Language, DateFormatter>;

export function useDateFormatter(): DateFormatter {
  return FORMATTERS[useLanguage()];
}
