import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Touchable } from '@Components/Touchable';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import type { Memo, Project } from '@Types/records';
import { toLocalIsoDate } from '@Utils/dates';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface MemoCardProps {
  memo: Memo;
  /** Undefined for a global memo. */
  project: Project | undefined;
  hasProjectName: boolean;
  onPress: () => void;
}

export function MemoCard({ memo, project, hasProjectName, onPress }: MemoCardProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { colors, getAccent } = useTheme();
  const accent = project && getAccent(project.color);
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card tintColor={accent} style={styles.card}>
        <AppText numberOfLines={6}>{memo.text}</AppText>
        <View style={styles.footer}>
          <StickyNote size={15} color={accent ?? colors.secondaryText} />
          <AppText variant="caption" tone="secondaryText" numberOfLines={1} style={styles.details}>
            {formatDate(toLocalIsoDate(new Date(memo.updatedAt)), 'dayMonthYear')}
            {hasProjectName && project ? ` · ${project.name}` : ''}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 8 },
  card: { gap: 10 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: { flex: 1 },
});
