import type { Tone } from '@Constants/theme';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that describes a slip in working days: "2 days later". */
export function useSlipLabel(): (slipDays: number) => { label: string; tone: Tone } {
  const { t } = useTranslation();
  return useCallback(
    (slipDays) => {
      if (slipDays === 0) return { label: t('status.slip.none'), tone: 'success' };
      return slipDays > 0
        ? { label: t('status.slip.later', { count: slipDays }), tone: 'danger' }
        : { label: t('status.slip.earlier', { count: -slipDays }), tone: 'success' };
    },
    [t],
  );
}
