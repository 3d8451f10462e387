import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { StackActions, useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LogIn from 'lucide-react-native/icons/log-in';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const ICONS = {
  missingProject: MapPinOff,
  signedOut: LogIn,
  notDownloaded: CloudDownload,
  missingFeature: EyeOff,
  missingPage: SearchX,
};

/** Replaces a screen that cannot be shown. */
export function Unavailable({ cause }: { cause: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`navigation.${cause}.title`)}
      message={t(`navigation.${cause}.message`)}
    >
      {cause === 'signedOut' && (
        <Button label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <Button
        variant={cause === 'signedOut' ? 'secondary' : 'primary'}
        label={t('navigation.backToSites')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sites' }))}
      />
    </EmptyState>
  );
}
