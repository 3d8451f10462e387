import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { QueryView } from '@Components/QueryView';
import { Section } from '@Components/Section';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import {
  computeProgressCurves,
  type Forecast,
  getSchedule,
  type ReportedProgress,
} from '@Scheduling/index';
import { useReportedProgress } from '@Stores/hooks/useReportedProgress';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Curve, CurveChart } from './CurveChart';

interface CurvesSectionProps {
  data: ProjectData;
  forecast: Forecast;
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
  forecast,
  reports,
}: CurvesSectionProps & { reports: ReportedProgress[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const today = useToday();
  const pointsByName = useMemo(
    () => computeProgressCurves(data, reports, today, forecast),
    [data, reports, today, forecast],
  );
  const { workingCalendar } = getSchedule(data);
  const accent = getAccent(data.project.color);
  const allCurves: Curve[] = [
    {
      name: 'baseline',
      points: pointsByName.baseline,
      line: { stroke: colors.secondaryText, strokeWidth: 1.5, strokeDasharray: '4 5' },
    },
    {
      name: 'planned',
      points: pointsByName.planned,
      line: { stroke: colors.text, strokeWidth: 1.5 },
    },
    { name: 'actual', points: pointsByName.actual, line: { stroke: accent, strokeWidth: 3 } },
    {
      name: 'forecast',
      points: pointsByName.forecast,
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
