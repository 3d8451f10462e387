import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SIZE } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import type { SiteDay } from '@Stores/siteDays';
import Check from 'lucide-react-native/icons/check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STATUS_STYLES = {
  missing: { Icon: ClipboardPen, tone: 'primaryText' },
  draft: { Icon: PencilLine, tone: 'warning' },
  saved: { Icon: Check, tone: 'success' },
} as const;

/** Shows whether the day's report is written, and opens it. */
export function ReportButton({ site }: { site: SiteDay }): ReactElement {
  const { project, date, reportStatus } = site;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { Icon, tone } = STATUS_STYLES[reportStatus];
  const label = t(`today.report.${reportStatus}`);
  return (
    <Touchable
      aria-label={`${label}: ${project.name}`}
      onPress={() => navigation.navigate('DailyReportEditor', { projectId: project.id, date })}
      style={styles.target}
    >
      <View style={styles.button}>
        <Icon size={14} color={colors[tone]} />
        <AppText variant="caption" weight="semibold" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
}));
