import { LIGHT_THEME, type Theme } from '@Constants/theme';
import { createContext } from 'react';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);
