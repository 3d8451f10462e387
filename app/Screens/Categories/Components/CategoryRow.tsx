import { Card } from '@Components/Card';
import { CATEGORY_ICONS } from '@Components/categoryIcons';
import { IconTile } from '@Components/IconTile';
import { ListRow } from '@Components/ListRow';
import { useTheme } from '@Hooks/useTheme';
import type { CategoryType } from '@Stores/categories';
import type { Category } from '@Types/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  const { getAccent } = useTheme();
  return (
    <Card tintColor={getAccent(category.color)} style={styles.card}>
      <View style={styles.content}>
        <ListRow
          title={category.name}
          subtitle={t('common.taskCount', { count: taskCount })}
          leading={<IconTile icon={CATEGORY_ICONS[type]} color={category.color} />}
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
});
