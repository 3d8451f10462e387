import { Banner } from '@Components/Banner';
import { SIZE, SPACING } from '@Constants/theme';
import { useFormatDay } from '@Hooks/useFormatDay';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import type { IsoDate } from '@Types/dates';
import { countDaysBetween, toLocalIsoDate } from '@Utils/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** The banner shows for this many days before the paid plan ends, and as many after. */
const NOTICE_DAY_COUNT = 7;

export function PlanExpiryBanner({ today }: { today: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useFormatDay();
  const { isPaid } = usePlanGate();
  const expiresAt = useUser()?.planExpiresAt;
  const date = expiresAt && toLocalIsoDate(new Date(expiresAt));
  if (!date || Math.abs(countDaysBetween(today, date)) > NOTICE_DAY_COUNT) return null;
  return (
    <View style={styles.banner}>
      <Banner
        icon={CalendarClock}
        tone="warning"
        message={t(isPaid ? 'sites.planEnding' : 'plan.tier.lapsed', { date: formatDay(date) })}
        onPress={() => navigation.navigate('Plan')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { maxWidth: SIZE.contentMaxWidth, padding: SPACING.gap / 2 },
});
