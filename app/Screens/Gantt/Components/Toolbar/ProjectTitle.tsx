import { ChartText } from '@Components/ChartText';
import { SyncBadge } from '@Components/SyncBadge';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useDelayLabel } from '@Hooks/useDelayLabel';
import { useNavigation } from '@react-navigation/native';
import { computeProjectStatus } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChart } from '../../ChartContext';

export function ProjectTitle(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, schedule, today } = useChart().model;
  const { label, tone } = useDelayLabel(computeProjectStatus(schedule, today).delayDays);
  return (
    <Touchable
      accessibilityHint={t('status.title')}
      onPress={() =>
        navigation.navigate('ProjectStatus', { projectId: data.project.id }, { pop: true })
      }
      style={styles.title}
    >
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flexGrow: 1,
    flexBasis: 96,
    minWidth: 96,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    marginRight: 4,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  delay: { flexShrink: 1, textDecorationLine: 'underline' },
});
