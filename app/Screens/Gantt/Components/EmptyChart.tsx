import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useNavigation } from '@react-navigation/native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import FileUp from 'lucide-react-native/icons/file-up';
import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useChart } from '../ChartContext';

interface EmptyChartProps {
  onAdd: () => void;
  onClearFilter: () => void;
}

export function EmptyChart({ onAdd, onClearFilter }: EmptyChartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, access, filterGroup } = useChart().model;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {filterGroup ? (
        <EmptyState
          icon={Funnel}
          title={t('gantt.emptyFilter.title', { name: filterGroup.name })}
          message={t('gantt.emptyFilter.message')}
        >
          <Button label={t('gantt.emptyFilter.action')} onPress={onClearFilter} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={ChartGantt}
          title={t('gantt.empty.title')}
          message={t(access.canEdit ? 'gantt.empty.message' : 'gantt.empty.readOnlyMessage')}
        >
          {access.canEdit && (
            <>
              <Button icon={Plus} label={t('gantt.empty.add')} onPress={onAdd} />
              <Button
                variant="secondary"
                icon={FileUp}
                label={t('gantt.empty.import')}
                onPress={() => navigation.navigate('Import', { projectId: data.project.id })}
              />
            </>
          )}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
