import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TabParamList } from '../types';
import { InstructionsBadge, TodosBadge } from './TabBadges';

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Sites: Building,
  Today: CalendarCheck,
  Todos: ListChecks,
  Settings,
};

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = TAB_ICONS[name];
  const color = isSelected ? colors.tabBarText : colors.tabBarSecondaryText;
  return (
    <Touchable
      hasHoverFill
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <Icon size={22} color={color} strokeWidth={isSelected ? 2.3 : 1.7} />
      <AppText
        variant="small"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`navigation.tabs.${name}`)}
      </AppText>
      {name === 'Today' && <InstructionsBadge />}
      {name === 'Todos' && <TodosBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.card,
  },
});
