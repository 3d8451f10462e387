import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { FormScrollView } from '@Components/FormScrollView';
import { PrimaryTile } from '@Components/PrimaryTile';
import { Screen } from '@Components/Screen';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  return (
    <Screen
      card="form"
      title={t('account.signIn.title')}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />}
    >
      <FormScrollView>
        <View style={styles.introduction}>
          <PrimaryTile>
            <Icon size={24} color={colors.onPrimary} />
          </PrimaryTile>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText tone="secondaryText">{message}</AppText>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginTop: 12 },
  title: { marginTop: 8 },
});
