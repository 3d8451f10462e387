import { SyncBadge } from '@Components/SyncBadge';
import { useDelayLabel } from '@Hooks/useDelayLabel';
import { useToday } from '@Hooks/useToday';
import { computeProjectStatus } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChart } from '../../ChartContext';
import { ChartText } from '../ChartText';

export function ProjectTitle(): ReactElement {
  const { data, schedule } = useChart().model;
  const { label, tone } = useDelayLabel(computeProjectStatus(schedule, useToday()).delayDays);
  return (
    <View style={styles.title}>
      <ChartText role="heading" weight="semibold">
        {data.project.name}
      </ChartText>
      <View style={styles.status}>
        {schedule.span && (
          <ChartText variant="caption" tone={tone} style={styles.delay}>
            {label}
          </ChartText>
        )}
        <View>
          <SyncBadge isCompact projectId={data.project.id} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 96, minWidth: 96, marginRight: 4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  delay: { flexShrink: 1 },
});
