import { LanguageContext } from '@Contexts/LanguageContext';
import type { Language } from '@Types/language';
import { useContext } from 'react';

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
