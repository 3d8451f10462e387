import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { QueryView } from '@Components/QueryView';
import { Section } from '@Components/Section';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { computeProgressCurves, getSchedule, type ReportedProgress } from '@Scheduling/index';
import { useReportedProgress } from '@Stores/hooks/useReportedProgress';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Curve, CurveChart } from './CurveChart';

interface CurvesSectionProps {
  data: ProjectData;
  forecastFinish: IsoDate | null;
}

export function CurvesSection(props: CurvesSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useReportedProgress(props.data.project.id);
  return (
    <Section title={t('status.curves.title')}>
      <Card style={styles.card}>
        <QueryView query={query}>{(reports) => <Curves {...props} reports={reports} />}</QueryView>
      </Card>
    </Section>
  );
}

/** The curves differ in their dashes too, so that none depends on colour. */
function Curves({
  data,
  forecastFinish,
  reports,
}: CurvesSectionProps & { reports: ReportedProgress[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const today = useToday();
  const { planned, baseline, actual } = useMemo(
    () => computeProgressCurves(data, reports, today),
    [data, reports, today],
  );
  const { workingCalendar } = getSchedule(data);
  const accent = getAccent(data.project.color);
  const latestPoint = actual.at(-1);
  const forecast =
    latestPoint && forecastFinish
      ? [
          latestPoint,
          {
            index: Math.max(workingCalendar.getIndexAfter(forecastFinish), latestPoint.index),
            percent: 100,
          },
        ]
      : [];
  const allCurves: Curve[] = [
    {
      name: 'baseline',
      points: baseline,
      line: { stroke: colors.secondaryText, strokeWidth: 1.5, strokeDasharray: '4 5' },
    },
    { name: 'planned', points: planned, line: { stroke: colors.text, strokeWidth: 1.5 } },
    { name: 'actual', points: actual, line: { stroke: accent, strokeWidth: 3 } },
    {
      name: 'forecast',
      points: forecast,
      line: { stroke: accent, strokeWidth: 2.5, strokeDasharray: '0.1 6' },
    },
  ];
  const curves = allCurves.filter(({ points }) => points.length > 0);

  return (
    <>
      <CurveChart curves={curves} calendar={workingCalendar} />
      <View style={styles.legend}>
        {curves.map(({ name, line }) => (
          <View key={name} style={styles.entry}>
            <Svg width={18} height={4}>
              <Path d="M2 2H16" strokeLinecap="round" {...line} />
            </Svg>
            <AppText variant="small" tone="secondaryText">
              {t(`status.curves.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
