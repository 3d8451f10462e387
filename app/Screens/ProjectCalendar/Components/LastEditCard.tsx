import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { AppliedCalendarEdit } from '../hooks/useCalendarEdits';

interface LastEditCardProps {
  edit: AppliedCalendarEdit;
  isUndoing: boolean;
  onUndo: () => void;
}

/** Says what a calendar edit did to the project's finish, and offers to undo it. */
export function LastEditCard({ edit, isUndoing, onUndo }: LastEditCardProps): ReactElement {
  const { kind, changedExceptionCount, finish } = edit;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const isFinishLater = finish !== null && finish.after > finish.before;

  function describeFinish({ before, after }: NonNullable<typeof finish>): string {
    if (before === after) {
      return t('projectSettings.calendar.finishUnchanged', { date: formatDate(after) });
    }
    const style = before.slice(0, 4) === after.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
    return t('projectSettings.calendar.finishMoved', {
      before: formatDate(before, style),
      after: formatDate(after, style),
    });
  }

  const title = t(`projectSettings.calendar.edits.${kind}`, { count: changedExceptionCount });
  const finishText = finish && describeFinish(finish);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(finishText ?? title);
  }, [edit, finishText, title]);

  return (
    <Card tintColor={isFinishLater ? colors.warning : colors.primaryText} style={styles.card}>
      <View role="alert" style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {finishText && (
          <AppText variant="caption" tone={isFinishLater ? 'warning' : 'secondaryText'}>
            {finishText}
          </AppText>
        )}
      </View>
      <Button
        variant="text"
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={isUndoing}
        onPress={onUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 4 },
  text: { flex: 1 },
});
