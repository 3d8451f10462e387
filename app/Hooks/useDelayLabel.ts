import type { Tone } from '@Constants/theme';
import { useTranslation } from 'react-i18next';

/** A delay of at least this many days is shown as late; a smaller one as a warning. */
const LATE_DELAY_DAYS = 3;

export function useDelayLabel(delayDays: number): { label: string; tone: Tone } {
  const { t } = useTranslation();
  if (delayDays === 0) return { label: t('common.delay.onSchedule'), tone: 'success' };
  if (delayDays < 0) {
    return { label: t('common.delay.ahead', { count: -delayDays }), tone: 'success' };
  }
  const tone = delayDays >= LATE_DELAY_DAYS ? 'danger' : 'warning';
  return { label: t('common.delay.behind', { count: delayDays }), tone };
}
