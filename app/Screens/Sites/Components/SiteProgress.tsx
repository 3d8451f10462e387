import { AppText } from '@Components/AppText';
import { ProgressBar } from '@Components/ProgressBar';
import { createStyles } from '@Hooks/useTheme';
import { countOverdueTasks } from '@Scheduling/index';
import type { Site } from '@Stores/siteOverview';
import type { IsoDate } from '@Types/dates';
import { roundPercent } from '@Utils/roundPercent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SiteProgressProps {
  site: Site;
  today: IsoDate;
  accent: string;
}

/** The actual progress as a bar, with a marker at the planned progress. */
export function SiteProgress({ site, today, accent }: SiteProgressProps): ReactElement {
  const { actualPercent, plannedPercent } = site.status;
  const { t } = useTranslation();
  const styles = useStyles();
  const overdueCount = countOverdueTasks(site.summary, today);
  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <AppText variant="figure">{`${roundPercent(actualPercent)}%`}</AppText>
        <AppText variant="caption" tone="secondaryText" style={styles.doneLabel}>
          {t('sites.card.done')}
        </AppText>
        {overdueCount > 0 && (
          <AppText variant="caption" tone="danger" style={styles.overdueLabel}>
            {t('sites.card.overdue', { count: overdueCount })}
          </AppText>
        )}
        <AppText variant="caption" tone="secondaryText">
          {t('sites.card.planned', { percent: roundPercent(plannedPercent) })}
        </AppText>
      </View>
      <View style={styles.track}>
        <ProgressBar percent={actualPercent} color={accent} />
        {plannedPercent > 0 && <View style={[styles.marker, { left: `${plannedPercent}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { gap: 5 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  doneLabel: { flexGrow: 1 },
  overdueLabel: { marginRight: 6 },
  track: { height: 16, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: 2,
    height: 16,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
