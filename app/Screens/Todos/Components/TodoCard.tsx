import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { showToast } from '@Components/Toast';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { setTodoDone } from '@Stores/todos';
import type { IsoDate } from '@Types/dates';
import type { Project, Todo } from '@Types/records';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTodoSection } from '../buildTodoRows';

interface TodoCardProps {
  todo: Todo;
  /** Undefined for a global to-do. */
  project: Project | undefined;
  hasProjectName: boolean;
  today: IsoDate;
  canEdit: boolean;
  onPress: () => void;
}

export function TodoCard(props: TodoCardProps): ReactElement {
  const { todo, project, hasProjectName, today, canEdit, onPress } = props;
  const { id, text, done, dueDate } = todo;
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { colors, getAccent } = useTheme();
  const { isNarrow } = useWindowLayout();
  const runEdit = useRunEdit();
  const accent = project && !done ? getAccent(project.color) : undefined;
  const boxColor = accent ?? colors.secondaryText;

  function saveDone(isDone: boolean): Promise<boolean> {
    return runEdit((workspace) => setTodoDone(workspace, id, isDone));
  }

  async function toggleDone(): Promise<void> {
    const isSaved = await saveDone(!done);
    if (!isSaved || done) return;
    showToast({
      message: t('todos.markedDone'),
      action: { label: t('common.undo'), onPress: () => saveDone(false) },
    });
  }

  return (
    <Card tintColor={accent} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={done}
        disabled={!canEdit}
        onPress={toggleDone}
        style={styles.checkbox}
      >
        <View
          style={[styles.box, { borderColor: boxColor }, done && { backgroundColor: boxColor }]}
        >
          {done && <Check size={16} strokeWidth={3} color={colors.background} />}
        </View>
      </Touchable>
      <Touchable onPress={onPress} style={[styles.content, !isNarrow && styles.inlineContent]}>
        <View style={!isNarrow && styles.inlineText}>
          <AppText
            tone={done ? 'secondaryText' : 'text'}
            numberOfLines={3}
            style={done && styles.doneText}
          >
            {text}
          </AppText>
          {hasProjectName && project && (
            <AppText variant="caption" tone="secondaryText" numberOfLines={1}>
              {project.name}
            </AppText>
          )}
        </View>
        {dueDate && dueDate !== today && (
          <AppText
            variant="caption"
            tone={getTodoSection(todo, today) === 'overdue' ? 'danger' : 'secondaryText'}
            style={!isNarrow && styles.inlineDueDate}
          >
            {formatDay(dueDate)}
          </AppText>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: 8, padding: 0 },
  checkbox: { width: SIZE.field, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
  },
  content: {
    flex: 1,
    minHeight: SIZE.field,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingRight: 14,
  },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  inlineText: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
  inlineDueDate: { maxWidth: '40%', textAlign: 'right' },
});
