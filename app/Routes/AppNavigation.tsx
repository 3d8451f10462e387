import { OverlayHost } from '@Components/Overlay';
import { ConfirmProvider } from '@Contexts/ConfirmProvider';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Hooks/useTheme';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { usePlanExpiry } from '@Stores/hooks/usePlanExpiry';
import { type ReactElement, useMemo } from 'react';

import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import { useWindowTitle } from './useWindowTitle';

export function AppNavigation(): ReactElement {
  const { linking, lockOrientation, reportError } = useServices();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  usePlanExpiry();
  useWindowTitle();

  function updateOrientation(): void {
    const isGantt = navigationRef.getCurrentRoute()?.name === 'Gantt';
    lockOrientation(isGantt ? 'landscape' : 'portrait').catch(reportError);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={updateOrientation}
      onStateChange={updateOrientation}
    >
      <ConfirmProvider>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
