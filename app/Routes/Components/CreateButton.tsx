import { Touchable } from '@Components/Touchable';
import { usePlanGate } from '@Hooks/usePlanGate';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { type Route, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateSheet } from './CreateSheet';

export const CREATE_BUTTON_SIZE = 60;

interface CreateButtonProps {
  /** Undefined while another screen covers the tabs. */
  tabRoute?: Pick<Route<string>, 'name' | 'params'>;
}

/** The raised "+". What it creates depends on the selected tab. */
export function CreateButton({ tabRoute }: CreateButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireProjectQuota } = usePlanGate();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    if (tabRoute?.name === 'Sites') {
      if (requireProjectQuota()) navigation.navigate('NewProject');
    } else if (tabRoute?.name === 'Todos') {
      navigation.navigate('TodoEditor', tabRoute.params);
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
