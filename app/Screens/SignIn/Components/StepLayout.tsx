import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { FormScrollView } from '@Components/FormScrollView';
import { Screen } from '@Components/Screen';
import { RADIUS } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface StepLayoutProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: () => void;
}

export function StepLayout(props: StepLayoutProps): ReactElement {
  const { icon: Icon, title, message, submitLabel, isBusy, onSubmit, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Screen
      card="form"
      title={t('account.signIn.title')}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />}
    >
      <FormScrollView>
        <View style={styles.introduction}>
          <View style={styles.tile}>
            <Icon size={26} color={colors.onPrimary} />
          </View>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText tone="secondaryText">{message}</AppText>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  introduction: { gap: 6, marginTop: 12 },
  tile: {
    alignSelf: 'flex-start',
    marginBottom: 8,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
