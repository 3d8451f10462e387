import { createDateFormatter, type DateFormatter } from '@Utils/dateFormatter';
import { useMemo } from 'react';

import { useLanguage } from './useLanguage';

export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  return useMemo(() => createDateFormatter(language), [language]);
}
