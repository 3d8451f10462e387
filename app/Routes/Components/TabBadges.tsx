import { CountBadge } from '@Components/CountBadge';
import { useToday } from '@Hooks/useToday';
import { useDueTodoCount } from '@Stores/hooks/useDueTodoCount';
import { useUnreceivedInstructions } from '@Stores/hooks/useInstructions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function InstructionsBadge(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreceivedInstructions().length;
  return (
    <CountBadge count={count} label={t('today.unreceivedCount', { count })} style={styles.badge} />
  );
}

export function TodosBadge(): ReactElement {
  const { t } = useTranslation();
  const count = useDueTodoCount(useToday());
  return (
    <CountBadge
      count={count}
      label={t('navigation.dueTodoCount', { count })}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { top: '50%', left: '50%', marginTop: -27, marginLeft: 4 },
});
