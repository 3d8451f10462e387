import { Touchable } from '@Components/Touchable';
import { usePlanGate } from '@Hooks/usePlanGate';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParamList } from '../types';
import { CreateSheet } from './CreateSheet';

export const CREATE_BUTTON_SIZE = 60;

/** The raised "+". What it creates depends on the selected tab. */
export function CreateButton({ tabName }: { tabName: keyof TabParamList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireProjectQuota } = usePlanGate();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    if (tabName === 'Sites') {
      if (requireProjectQuota()) navigation.navigate('NewProject');
    } else if (tabName === 'Todos') {
      navigation.navigate('TodoEditor');
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Touchable aria-label={t('common.add')} onPress={handlePress} style={styles.button}>
        <Plus size={28} color={colors.onPrimary} />
      </Touchable>
      {isSheetOpen && <CreateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CREATE_BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: `0 0 14px ${colors.primary}99`,
  },
}));
