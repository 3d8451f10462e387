import { AppText } from '@Components/AppText';
import { ColorDot } from '@Components/ColorDot';
import { Field } from '@Components/Field';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { getSchedule } from '@Scheduling/index';
import { type CategoryType, listCategories } from '@Stores/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldStyles } from '../styles';
import type { OpenTask } from '../types';
import { BaselineRow } from './BaselineRow';
import { PanelBody } from './PanelBody';
import { RestrictionBanner } from './RestrictionBanner';
import { TaskFigures } from './TaskFigures';
import { TaskHeader } from './TaskHeader';
import { TaskPanel } from './TaskPanel';

interface TaskDetailsProps {
  task: OpenTask;
  onClose: () => void;
}

/** The panel for a task that the user cannot edit. */
export function TaskDetails({ task, onClose }: TaskDetailsProps): ReactElement {
  const { name, assignments, predecessors, memo } = task.values;
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const getTaskLabel = useTaskLabel(task.data);
  const { ignoredDependencyIds } = getSchedule(task.data);
  return (
    <TaskPanel onRequestClose={onClose}>
      <TaskHeader task={task} onRequestClose={onClose} onClose={onClose} />
      <PanelBody>
        <RestrictionBanner task={task} />
        <Field label={t('taskEditor.name')}>
          <AppText selectable>{name || t('common.untitledTask')}</AppText>
        </Field>
        <TaskFigures row={task.row} />
        <BaselineRow data={task.data} row={task.row} />
        <View style={styles.row}>
          <CategoryDetail task={task} type="workType" />
          <CategoryDetail task={task} type="group" />
        </View>
        {assignments.length > 0 && !task.row.isSummary && (
          <Field label={t('taskEditor.assignees.title')}>
            {assignments.map(({ recordId, personName, hoursPerDay }) => (
              <AppText key={recordId}>
                {t('taskEditor.assignees.detail', { personName, hoursPerDay })}
              </AppText>
            ))}
          </Field>
        )}
        {predecessors.length > 0 && (
          <Field label={t('taskEditor.predecessors.title')}>
            {predecessors.map(({ recordId, fromTaskId, type, lagDays }) => (
              <View key={recordId} accessible>
                <AppText>{getTaskLabel(fromTaskId)}</AppText>
                <AppText variant="caption" tone="secondaryText">
                  {`${t(`taskEditor.predecessors.types.${type}`)} · ${t('taskEditor.predecessors.lag')}: ${lagDays}`}
                </AppText>
                {ignoredDependencyIds.includes(recordId) && (
                  <AppText variant="caption" tone="warning">
                    {t('taskEditor.predecessors.ignored')}
                  </AppText>
                )}
              </View>
            ))}
          </Field>
        )}
        {memo !== '' && (
          <Field label={t('taskEditor.memo')}>
            <AppText selectable>{memo}</AppText>
          </Field>
        )}
      </PanelBody>
    </TaskPanel>
  );
}

function CategoryDetail({ task, type }: { task: OpenTask; type: CategoryType }): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const category = listCategories(task.data, type).find(
    ({ id }) => id === task.values[`${type}Id`],
  );
  return (
    <Field label={t(`taskEditor.${type}.label`)} containerStyle={styles.column}>
      <View style={styles.inline}>
        {category && <ColorDot color={category.color} />}
        <AppText style={styles.fill}>{category?.name ?? t('common.none')}</AppText>
      </View>
    </Field>
  );
}
