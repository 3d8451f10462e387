import { IconButton } from '@Components/IconButton';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NewMemoButton({ projectId }: { projectId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      isFilled
      icon={NotebookPen}
      label={t('todos.memo.new')}
      onPress={() => navigation.navigate('TodoEditor', { projectId, type: 'memo' })}
    />
  );
}
