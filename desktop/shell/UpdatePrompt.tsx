import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { SIZE, SPACING } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { unsavedFormCount } from '../services/unsavedInput';
import { isUpdateReady } from './serviceWorker';

/** A bar above the app, so that it covers no control. */
export function UpdatePrompt({ onRestart }: { onRestart: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isReady = useStore(isUpdateReady);
  const hasUnsavedInput = useStore(unsavedFormCount) > 0;
  const [isDismissed, setIsDismissed] = useState(false);

  if (!isReady || isDismissed) return null;
  return (
    <View role="status" style={styles.bar}>
      <RefreshCw size={SIZE.icon} color={colors.primaryText} />
      <AppText style={styles.message}>
        {t(`desktop.update.${hasUnsavedInput ? 'unsavedInput' : 'ready'}`)}
      </AppText>
      <Button
        variant="text"
        label={t('desktop.update.later')}
        onPress={() => setIsDismissed(true)}
      />
      <Button
        isCompact
        label={t('desktop.update.restart')}
        isDisabled={hasUnsavedInput}
        onPress={onRestart}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: 6,
    backgroundColor: getTint(colors.primary),
  },
  message: { flex: 1 },
}));
