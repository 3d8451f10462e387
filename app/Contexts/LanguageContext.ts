import type { Language } from '@Types/language';
import { createContext } from 'react';

export const LanguageContext = createContext<Language>('en');
