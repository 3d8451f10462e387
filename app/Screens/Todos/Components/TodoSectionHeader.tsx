import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TodoSection } from '../buildTodoRows';

interface TodoSectionHeaderProps {
  section: TodoSection;
  itemCount: number;
  isExpanded: boolean;
  /** Makes the section collapsible. */
  onToggle?: () => void;
}

export function TodoSectionHeader(props: TodoSectionHeaderProps): ReactElement {
  const { section, itemCount, isExpanded, onToggle } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const content = (
    <>
      <AppText role="heading" variant="heading" tone={section === 'overdue' ? 'danger' : 'text'}>
        {t(`todos.sections.${section}`)}
      </AppText>
      <AppText tone="secondaryText" style={styles.count}>
        {itemCount}
      </AppText>
    </>
  );
  if (!onToggle) return <View style={styles.header}>{content}</View>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
      {content}
      <Chevron size={SIZE.icon} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
  count: { flex: 1 },
});
