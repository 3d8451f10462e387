import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { CategoryType } from '@Stores/categories';
import type { Category } from '@Types/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '../categoryIcons';

interface CategoryRowProps extends PropsWithChildren {
  type: CategoryType;
  category: Category;
  taskCount: number;
  onPress?: () => void;
}

/** `children` are the buttons at the end of the row. */
export function CategoryRow(props: CategoryRowProps): ReactElement {
  const { type, category, taskCount, onPress, children } = props;
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const accent = getAccent(category.color);
  const Icon = CATEGORY_ICONS[type];
  return (
    <Card tintColor={accent} style={styles.card}>
      <View style={styles.content}>
        <ListRow
          title={category.name}
          subtitle={t('common.taskCount', { count: taskCount })}
          leading={
            <View style={[styles.tile, { backgroundColor: accent }]}>
              <Icon size={SIZE.icon} color={colors.background} />
            </View>
          }
          trailing={null}
          onPress={onPress}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    paddingVertical: 4,
    paddingRight: 6,
  },
  content: { flex: 1 },
  tile: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
