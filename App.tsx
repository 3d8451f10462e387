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
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface AppProps {
  services: Services;
  /** Decides when to mount its children, which open the database. It can use theme and texts. */
  Shell?: ComponentType<PropsWithChildren>;
}

export function App({ services, Shell = Fragment }: AppProps): ReactElement {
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
                <Shell>
                  <WorkspaceProvider>
                    <ErrorBoundary onError={services.reportError} onReset={services.resetUrl}>
                      <AppNavigation />
                    </ErrorBoundary>
                  </WorkspaceProvider>
                </Shell>
                <ToastHost />
              </AppearanceProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
