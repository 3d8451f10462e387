import { ErrorBoundary } from '@Components/ErrorBoundary';
import { ToastHost } from '@Components/Toast';
import { AppearanceProvider } from '@Contexts/AppearanceProvider';
import { LanguageProvider } from '@Contexts/LanguageProvider';
import { type Runtime, RuntimeContext } from '@Contexts/RuntimeContext';
import { WorkspaceProvider } from '@Contexts/WorkspaceProvider';
import { AppNavigation } from '@Routes/AppNavigation';
import type { Services } from '@Services/Services';
import { createPreferencesStore } from '@Stores/preferences';
import { createSession } from '@Stores/session';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function App({ services }: { services: Services }): ReactElement {
  const [runtime] = useState<Runtime>(() => ({
    services,
    preferences: createPreferencesStore(services.preferenceStorage),
    session: createSession(services),
  }));
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LanguageProvider>
              <AppearanceProvider>
                <WorkspaceProvider>
                  <ErrorBoundary onError={services.reportError} onReset={services.resetUrl}>
                    <AppNavigation />
                  </ErrorBoundary>
                </WorkspaceProvider>
                <ToastHost />
              </AppearanceProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
