import { Banner } from '@Components/Banner';
import { ListRow } from '@Components/ListRow';
import { useOpenRainDay } from '@Components/RainDay/RainDayProvider';
import { getWorkingCalendar } from '@Scheduling/index';
import type { ReportSource } from '@Stores/dailyReports/source';
import type { ReportFormValues } from '@Types/dailyReports';
import type { Weather } from '@Types/records';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

interface RainDayOfferProps {
  source: ReportSource;
  control: Control<ReportFormValues>;
  /** The offer is in the `header` in bad weather, and otherwise in the `footer`. */
  placement: 'header' | 'footer';
}

const BAD_WEATHER: readonly Weather[] = ['rain', 'snow', 'wind'];

/** Offers to close the report's day, if that is a working day. */
export function RainDayOffer({
  source: { data, date },
  control,
  placement,
}: RainDayOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const openRainDay = useOpenRainDay();
  const weather = useWatch({ control, name: 'weather' });
  const badWeather = BAD_WEATHER.find((type) => type === weather);
  if (!getWorkingCalendar(data.calendar).isWorkingDay(date)) return null;
  if (placement !== (badWeather ? 'header' : 'footer')) return null;

  function handlePress(): void {
    Keyboard.dismiss();
    openRainDay({ date, weather: badWeather ?? 'rain' });
  }

  return badWeather ? (
    <Banner
      icon={Umbrella}
      tone="primaryText"
      message={t('status.rainDay.offer')}
      onPress={handlePress}
    />
  ) : (
    <ListRow icon={Umbrella} title={t('status.rainDay.offer')} onPress={handlePress} />
  );
}
