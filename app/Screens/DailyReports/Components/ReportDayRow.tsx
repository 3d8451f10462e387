import { AppText } from '@Components/AppText';
import { StatusChip } from '@Components/StatusChip';
import { Touchable } from '@Components/Touchable';
import { WEATHER_ICONS } from '@Components/weatherIcons';
import { RADIUS, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ReportDay } from '@Stores/dailyReports/list';
import { getWeekday } from '@Utils/dates';
import type { TFunction } from 'i18next';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatReportNumbers } from '../formatReportNumbers';

interface ReportDayRowProps {
  day: ReportDay;
  isToday: boolean;
  isSelected: boolean;
  hasOverwrittenNotes: boolean;
  canEdit: boolean;
  onPress: () => void;
}

function formatTitle({ report }: ReportDay, t: TFunction): string {
  if (!report) return t('dailyReports.list.missing');
  const weather = report.weather ? [t(`dailyReports.weather.${report.weather}`)] : [];
  const title = [...weather, ...formatReportNumbers(report, t)].join(' · ');
  return title || t('today.report.saved');
}

/** Returns a line for the work and a line for the notes, omitting an empty one. */
function formatSummary({ report, entries }: ReportDay, t: TFunction): string[] {
  const progressText = entries
    .filter(({ progress }) => progress !== null)
    .map(({ taskName, progress }) => `${taskName} ${progress}%`)
    .join(' · ');
  const countText = entries.length > 0 ? t('common.taskCount', { count: entries.length }) : '';
  return [progressText || countText, report?.notes ?? ''].filter(Boolean);
}

export function ReportDayRow(props: ReportDayRowProps): ReactElement {
  const { day, isToday, isSelected, hasOverwrittenNotes, canEdit, onPress } = props;
  const { date, report, hasDraft } = day;
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const dateColor = isToday ? colors.onPrimary : colors.text;

  function renderStatus(): ReactElement | null {
    if (canEdit && hasDraft) {
      return <StatusChip icon={PencilLine} tone="warning" label={t('dailyReports.draft.label')} />;
    }
    if (canEdit && !report) {
      return (
        <StatusChip icon={ClipboardPen} tone="primaryText" label={t('dailyReports.list.write')} />
      );
    }
    if (!report?.weather) return null;
    const WeatherIcon = WEATHER_ICONS[report.weather];
    return <WeatherIcon size={26} strokeWidth={1.7} color={colors.primaryText} />;
  }

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, !report && styles.missing, isSelected && styles.selected]}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <AppText variant="small" color={dateColor}>
          {formatWeekday(getWeekday(date))}
        </AppText>
        <AppText variant="heading" color={dateColor}>
          {Number(date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.summary}>
        <AppText tone={report ? 'text' : 'secondaryText'}>{formatTitle(day, t)}</AppText>
        {formatSummary(day, t).map((line, index) => (
          <AppText key={index} variant="caption" tone="secondaryText" numberOfLines={1}>
            {line}
          </AppText>
        ))}
        {canEdit && hasOverwrittenNotes && (
          <AppText variant="caption" weight="semibold" tone="warning">
            {t('dailyReports.unfinished.overwrittenNotes')}
          </AppText>
        )}
      </View>
      {renderStatus()}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginBottom: 8,
    padding: 9,
    paddingRight: 13,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  missing: {
    paddingVertical: 5,
    borderStyle: 'dashed',
    borderColor: getTint(colors.secondaryText, 0.5),
    backgroundColor: colors.background,
  },
  selected: {
    borderStyle: 'solid',
    borderColor: colors.primaryText,
    backgroundColor: getTint(colors.primaryText),
  },
  date: {
    minWidth: 46,
    alignItems: 'center',
    padding: 6,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  today: { backgroundColor: colors.primary },
  summary: { flex: 1 },
}));
